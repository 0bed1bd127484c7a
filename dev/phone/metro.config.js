const { withStyles } = require('@shellhaul/mobile/metro-styles');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = withStyles(getDefaultConfig(__dirname));
