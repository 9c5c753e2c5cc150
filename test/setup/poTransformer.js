// Compiles a .po catalogue with Lingui's own parser and compiler, as Metro does for the app.
module.exports = {
  process(source, filename) {
    // Loaded here because both are slow to import and a cached transform needs neither.
    const { createCompiledCatalog } = require("@lingui/cli/api");
    const { format, sourceLocale } = require("../../lingui.config");

    const locale = filename.split(/[\\/]/).at(-2);
    const entries = Object.entries(format.parse(source, { locale, sourceLocale, filename }));
    const messages = Object.fromEntries(
      entries.map(([id, { translation, message }]) => [id, translation || message]),
    );
    return { code: createCompiledCatalog(locale, messages, { namespace: "cjs" }).source };
  },
};
