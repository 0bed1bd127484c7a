const { withNativeWind } = require('nativewind/metro');

/** Adds the app's Tailwind styles to a Metro config. */
exports.withStyles = config => withNativeWind(config, {
  input: require.resolve('./global.css'),
  // NativeWind's default of 14 would make `p-4` 14 points.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
