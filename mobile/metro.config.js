const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Rooted where Expo runs, so that any project which wraps the app can use this file as it is.
const config = getDefaultConfig(process.cwd());
// The web build serves Skia's WebAssembly as one of its own assets.
config.resolver.assetExts.push('wasm');
// A module is evaluated on first use and not at startup.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config'),
  // NativeWind's default of 14 would shrink every size, on phones only.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
