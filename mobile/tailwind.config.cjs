const path = require("node:path");
const tokens = require("./src/shared/theme/tokens.json");

const fontSize = Object.fromEntries(
  Object.entries(tokens.typeScale).map(([name, size]) => [
    name,
    [`${size.fontSize}px`, `${size.lineHeight}px`],
  ]),
);

module.exports = {
  content: [path.join(__dirname, "src/**/*.{js,jsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    fontSize,
    fontFamily: tokens.fonts,
    fontWeight: {},
    textColor: tokens.textColors,
  },
};
