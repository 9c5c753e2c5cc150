import { readFileSync } from "node:fs";
import path from "node:path";
import { createCompiledCatalog } from "@lingui/cli/api";
import { LANGUAGES } from "@/constants/languages";
import { format, locales, rootDir, sourceLocale } from "../../lingui.config";

function readCatalog(locale) {
  const filename = path.join(rootDir, "locale", locale, "messages.po");
  return format.parse(readFileSync(filename, "utf8"), { locale, sourceLocale, filename });
}

function compileCatalog(locale) {
  const translations = Object.fromEntries(
    Object.entries(readCatalog(locale)).map(([id, { translation }]) => [id, translation]),
  );
  const { source, errors } = createCompiledCatalog(locale, translations, { namespace: "json" });
  return { messages: JSON.parse(source).messages, errors };
}

/** A compiled token is literal text or `[name, type, branches]`; each branch is a token list. */
function listPlaceholders(tokens) {
  return tokens.filter(Array.isArray).flatMap(([name, type, branches = {}]) => {
    const nestedTokens = Object.values(branches).flat();
    return [type ? `${name}, ${type}` : name, ...listPlaceholders(nestedTokens)];
  });
}

const sourceCatalog = readCatalog(sourceLocale);
const messageIds = Object.keys(sourceCatalog);

/** Includes the English text because the hashed message ids are unreadable in a failure diff. */
function listPlaceholdersByMessage(locale) {
  const { messages } = compileCatalog(locale);
  return messageIds.map((id) => ({
    sourceText: sourceCatalog[id].translation,
    placeholders: new Set(listPlaceholders(messages[id] ?? [])),
  }));
}

test("the Lingui locales match LANGUAGES", () => {
  expect(locales).toEqual(LANGUAGES.map(({ tag }) => tag));
});

describe.each(locales.filter((locale) => locale !== sourceLocale))("the %s catalog", (locale) => {
  test("translates every source message", () => {
    const catalog = readCatalog(locale);
    const untranslatedIds = messageIds.filter((id) => !catalog[id]?.translation);

    expect(untranslatedIds.map((id) => sourceCatalog[id].translation)).toEqual([]);
  });

  test("compiles without errors", () => {
    expect(compileCatalog(locale).errors).toEqual([]);
  });

  test("has the same placeholders as the source catalog", () => {
    expect(listPlaceholdersByMessage(locale)).toEqual(listPlaceholdersByMessage(sourceLocale));
  });
});
