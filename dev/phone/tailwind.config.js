module.exports = require('@shellhaul/mobile/tailwind.config');
