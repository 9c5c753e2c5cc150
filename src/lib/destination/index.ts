export { applyProfileDomain, findPlatformByUrl, findProfileDomain } from "./platformHosts";
export { hasDestinationField, resolveDestination } from "./resolveDestination";
