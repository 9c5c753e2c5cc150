const SURROGATE_PAIR_OR_HALF = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

// Controls other than whitespace, soft hyphens, zero-width spaces, direction marks and fillers.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff\uffa0\ufffc]/g;

// Emoji sequences, Persian and Indic scripts need joiners; after ASCII they have no meaning.
const STRAY_JOINERS = /(^|[\s!-~])[\u200c\u200d]+/g;
const STRAY_VARIATION_SELECTORS = /(^|\s)[\ufe00-\ufe0f]+/g;

const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Removes what the user cannot see and collapses whitespace. Visible text is unchanged. */
export function cleanInput(input: string): string {
  return input
    .replace(SURROGATE_PAIR_OR_HALF, "$1")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(STRAY_JOINERS, "$1")
    .replace(STRAY_VARIATION_SELECTORS, "$1")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

/** Maps full-width ASCII variants to ASCII. NFKC would also alter Korean jamo and symbols. */
export function convertFullWidth(text: string): string {
  return text.replace(FULL_WIDTH_ASCII, (character) =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}
