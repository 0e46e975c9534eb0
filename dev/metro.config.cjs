module.exports = require("@scenewire/mobile/createMetroConfig.cjs")(__dirname);
