/** The `Symbol.for` key of the `window` property that holds a running guard's command handler. */
export const GUARD_HANDLE_KEY = "errand.guard";

/** The guard shortens a longer URL before it reports it. */
export const MAX_REPORTED_URL_LENGTH = 16_384;
