import { DAILY_LIMIT_MINUTES, MAX_DRAFT_LENGTH, SESSION_MINUTES } from "@/constants/limits";
import { toggleItem } from "@/lib/list";
import { checkText, foldText, getFirstLine } from "@/lib/text";
import { parseWholeNumber } from "@/lib/wholeNumber";

describe("parseWholeNumber", () => {
  const parseLimit = (text) => parseWholeNumber(text, DAILY_LIMIT_MINUTES);

  test.each([" 30 ", "030", "３０", "\u300030\n", "\u200f٣٠", "۳۰", "३०", "๓๐", "𝟛𝟘"])(
    "reads %j as 30",
    (text) => {
      expect(parseLimit(text)).toBe(30);
    },
  );

  test.each([0, 600])("accepts the bound %d", (bound) => {
    expect(parseLimit(String(bound))).toBe(bound);
  });

  test.each(["-1", "601", "ten", "1.5", "1,5", "1e2", "0x10", "3 0", "3²", "", "  "])(
    "refuses %j",
    (text) => {
      expect(parseLimit(text)).toBeUndefined();
    },
  );

  test("refuses a number below the minimum", () => {
    expect(parseWholeNumber("0", SESSION_MINUTES)).toBeUndefined();
  });

  test("refuses a paste of a million digits", () => {
    expect(parseLimit("9".repeat(1_000_000))).toBeUndefined();
  });
});

describe("checkText", () => {
  const checkDraft = (text) => checkText(text, MAX_DRAFT_LENGTH);
  const characters = ["麦", "𠮷", "e\u0301", "🇰🇷", "👩🏽‍❤️‍💋‍👨🏻"];

  test.each(characters)("accepts 5,000 of %s", (character) => {
    expect(checkDraft(character.repeat(5000))).toEqual({ length: 5000 });
  });

  test.each(characters)("refuses 5,001 of %s", (character) => {
    expect(checkDraft(character.repeat(5001))).toEqual({ length: 5001, error: "too-long" });
  });

  test("refuses one character with a million combining marks", () => {
    expect(checkDraft(`e${"\u0301".repeat(1_000_000)}`).error).toBe("too-long");
  });

  test.each([
    ["an empty string", ""],
    ["whitespace", " \t\r\n\u00a0\u3000"],
    ["zero-width characters", "\u200b\u200d\ufeff"],
    ["control characters", "\u0085\u0000"],
    ["a Hangul filler", "\u3164"],
    ["a blank braille pattern", "\u2800"],
    ["a variation selector", "\ufe0f"],
  ])("refuses %s as blank", (_name, text) => {
    expect(checkDraft(text).error).toBe("blank");
  });
});

describe("getFirstLine", () => {
  test.each(["Rye\r\nloaf", "\n  \nRye", "\u200b\nRye", "\u2800\nRye"])(
    "of %j is its first visible line",
    (text) => {
      expect(getFirstLine(text)).toBe("Rye");
    },
  );

  test("does not split a surrogate pair", () => {
    expect(getFirstLine(`a${"🍞".repeat(500)}`)).toMatch(/^a🍞+$/u);
  });
});

test.each(["TikTok", " tik tok ", "ＴｉｋＴｏｋ", "TİKTÓK"])("foldText folds %j", (text) => {
  expect(foldText(text)).toBe("tiktok");
});

test.each([
  [3, [1, 2, 3]],
  [1, [2]],
])("toggleItem of %d in [1, 2] gives %j", (item, expected) => {
  expect(toggleItem([1, 2], item)).toEqual(expected);
});
