export { applyProfileDomain, findPlatformByUrl, findProfileDomain } from "./platformHosts";
export { resolveDestination } from "./resolveDestination";
