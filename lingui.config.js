const { formatter } = require("@lingui/format-po");

module.exports = {
  rootDir: __dirname,
  locales: ["en", "es", "de", "ja", "ko", "zh-Hans"],
  sourceLocale: "en",
  catalogs: [
    {
      path: "<rootDir>/locale/{locale}/messages",
      include: ["<rootDir>/src", "<rootDir>/device"],
      exclude: ["**/*.d.ts"],
    },
  ],
  // The default order is unstable for messages with explicit ids.
  orderBy: "messageId",
  format: formatter({ lineNumbers: false }),
};
