export interface NumberRange {
  min: number;
  max: number;
}

const DECIMAL_DIGIT = /\p{Nd}/u;
/** Direction marks and zero-width characters, which come along with a paste. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Unicode encodes each script's digits as a run of ten, starting at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Reads the digits of any script. Undefined unless `text` is a whole number within `range`. */
export function parseWholeNumber(text: string, range: NumberRange): number | undefined {
  const digits = text.replace(FORMAT_CHARACTERS, "").trim();
  if (digits === "") return undefined;
  let value = 0;
  for (const digit of digits) {
    if (!DECIMAL_DIGIT.test(digit)) return undefined;
    value = value * 10 + getDigitValue(digit);
    if (value > range.max) return undefined;
  }
  return value >= range.min ? value : undefined;
}
