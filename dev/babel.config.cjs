module.exports = require("@scenewire/mobile/babel.config.cjs");
