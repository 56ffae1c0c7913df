const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Metro would otherwise go on serving code with an earlier build's settings inlined.
const cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_FIREBASE'))
    .sort(),
);

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), cacheVersion },
  {
    input: './global.css',
    configPath: './tailwind.config.ts',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
