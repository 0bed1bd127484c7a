const path = require('node:path');
const { colorPreset } = require('@shellhaul/model/tailwind-colors');

module.exports = {
  // Absolute, because the dev entry points load this file from their own folders.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset'), { ...colorPreset, presets: [] }],
};
