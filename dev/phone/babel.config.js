module.exports = require('@shellhaul/mobile/babel.config');
