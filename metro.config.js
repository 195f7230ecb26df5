const path = require('node:path');
const reactNative = require('@react-native/metro-config');
const expo = require('expo/metro-config');

const expoConfig = expo.getDefaultConfig(__dirname);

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

module.exports = reactNative.mergeConfig(
  reactNative.getDefaultConfig(__dirname),
  expoConfig,
  {
    maxWorkers: 2,
    resolver: {
      platforms: ['android', 'ios', 'native', 'web'],
      blockList: [
        ...expoConfig.resolver.blockList,
        ...['android', 'build', 'ios'].map(everythingIn),
      ],
      resolveRequest,
    },
    transformer: {
      // A module runs when it is first used, so launch pays only for the first screen.
      getTransformOptions: async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
      }),
    },
  },
);
