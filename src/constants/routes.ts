/** Every purpose, in the order that the Purpose Sheet lists them. */
export const ROUTE_IDS = [
  "search",
  "timed",
  "messages",
  "notifications",
  "post",
  "profile",
] as const;
