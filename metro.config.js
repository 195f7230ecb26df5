const path = require('node:path');
const reactNative = require('@react-native/metro-config');
const expo = require('expo/metro-config');

const bareConfig = reactNative.getDefaultConfig(__dirname);
const expoConfig = expo.getDefaultConfig(__dirname);
const isRelease = process.env.NODE_ENV === 'production';

const everythingIn = folder =>
  new RegExp(
    `^${path.join(__dirname, folder).replace(/\W/g, '\\$&')}([\\\\/]|$)`,
  );

/** Phones resolve as usual. The browser's renderer is react-native-web. */
function resolveRequest(context, name, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, name, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      mainFields: ['browser', 'module', 'main'],
      preferNativePlatform: false,
    },
    name === 'react-native' ? 'react-native-web' : name,
    platform,
  );
}

module.exports = reactNative.mergeConfig(bareConfig, expoConfig, {
  maxWorkers: 2,
  resolver: {
    platforms: ['android', 'ios', 'native', 'web'],
    blockList: [
      ...expoConfig.resolver.blockList,
      ...['android', 'build', 'ios'].map(everythingIn),
    ],
    resolveRequest,
  },
  // Each worker suits one CLI. Releases go through Expo's, whose asset paths only
  // its own worker resolves. React Native's cannot read that worker's source maps.
  transformerPath: (isRelease ? expoConfig : bareConfig).transformerPath,
  transformer: {
    // Inline requires: a module runs when first used, so launch pays for one screen.
    getTransformOptions: bareConfig.transformer.getTransformOptions,
  },
});
