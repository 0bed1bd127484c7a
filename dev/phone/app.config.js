module.exports = require('@shellhaul/mobile/app.json');
