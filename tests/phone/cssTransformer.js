// Compiles the stylesheet as Metro does for a phone, so that the tests see real native styles.
const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

module.exports = {
  // The result depends on every component, so it is never cached.
  getCacheKey: () => randomUUID(),
  process(_source, path) {
    const css = execFileSync('npx', ['tailwindcss', '--input', path], {
      env: { ...process.env, NATIVEWIND_OS: 'native' },
      stdio: 'pipe',
    });
    const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    return {
      code: `require('react-native-css-interop/dist/runtime/components');
        require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`,
    };
  },
};
