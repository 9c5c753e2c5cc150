export { applyProfileDomain, findPlatformByUrl, findProfileDomain } from "./platformHosts";
export { hasDestinationField, isTypedDestination, resolveDestination } from "./resolveDestination";
