module.exports = require("@scenewire/mobile/tailwind.config.cjs");
