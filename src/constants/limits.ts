export const SESSION_MINUTES = { min: 1, max: 120 };
/** 0 means no limit. */
export const DAILY_LIMIT_MINUTES = { min: 0, max: 600 };

export const DEFAULT_TIMER_PRESETS = [5, 10, 20, 30];
export const MAX_TIMER_PRESET_COUNT = 6;

/** Lengths are in grapheme clusters, the characters that the user sees. */
export const MAX_DRAFT_LENGTH = 5000;
export const MAX_NAME_LENGTH = 60;
