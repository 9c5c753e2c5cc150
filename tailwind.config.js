const path = require("node:path");

const { COLORS } = require("./src/constants/colors");

const roles = Object.keys(COLORS.light);
const toVariables = (colors) =>
  Object.fromEntries(roles.map((role) => [`--${role}`, colors[role]]));

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Absolute, because the dev entry builds from another directory.
  content: [path.join(__dirname, "{src,device}/**/*.tsx").replaceAll(path.sep, "/")],
  presets: [require("nativewind/preset")],
  darkMode: "media",
  theme: {
    colors: Object.fromEntries(roles.map((role) => [role, `var(--${role})`])),
    // Leading is 1.375.
    fontSize: {
      xs: ["12px", "16px"],
      sm: ["14px", "19px"],
      base: ["16px", "22px"],
      lg: ["18px", "25px"],
      xl: ["20px", "28px"],
      "2xl": ["24px", "33px"],
      "4xl": ["36px", "49px"],
    },
    extend: {
      fontFamily: {
        inter: "Inter_400Regular",
        "inter-semibold": "Inter_600SemiBold",
        "inter-bold": "Inter_700Bold",
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": toVariables(COLORS.light),
        "@media (prefers-color-scheme: dark)": { ":root": toVariables(COLORS.dark) },
      }),
  ],
};
