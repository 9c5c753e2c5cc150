export { createUrlMatcher } from "./pattern";
export { pickUrlRules } from "./pickUrlRules";
export { createUrlPolicy, isAllowedVerdict } from "./policy";
export { getUrlPolicy } from "./policyCache";
