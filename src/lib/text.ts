import { countGraphemes } from "unicode-segmenter/grapheme";

/**
 * The longest emoji has 15 UTF-16 units, but combining marks can be stacked without end. This cap
 * keeps a record far below the size that Android's storage can write but not read back.
 */
const MAX_UNITS_PER_GRAPHEME = 20;
/** The listed code points are Hangul fillers, blank braille and variation selectors. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\u115f\u1160\u3164\uffa0\u2800\ufe00-\ufe0f]/u;
const PREVIEW_UNIT_COUNT = 400;

type TextError = "blank" | "too-long";

/** `length` counts characters as the user sees them. */
export function checkText(text: string, maxLength: number): { length: number; error?: TextError } {
  if (text.length > maxLength * MAX_UNITS_PER_GRAPHEME) {
    return { length: text.length, error: "too-long" };
  }
  const length = countGraphemes(text);
  if (!VISIBLE_CHARACTER.test(text)) return { length, error: "blank" };
  return length > maxLength ? { length, error: "too-long" } : { length };
}

/** The first line that has text, cut to more than a list row can show. */
export function getFirstLine(text: string): string {
  const startIndex = Math.max(0, text.search(VISIBLE_CHARACTER));
  const [firstLine = ""] = text
    .slice(startIndex, startIndex + PREVIEW_UNIT_COUNT)
    .split(/[\r\n]/, 1);
  return firstLine.replace(/[\ud800-\udbff]$/, "");
}

/** For matching that ignores case, accents, character width and spaces. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\s\u0300-\u036f]/g, "")
    .toLowerCase();
}
