const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// The React Native builds of these packages are ES modules, which Jest does not load.
const NODE_BUILD_PATTERN = /^(firebase|@firebase|lucide-react-native)(\/|$)/;

module.exports = (request, options) =>
  resolveReactNative(
    request,
    NODE_BUILD_PATTERN.test(request)
      ? { ...options, conditions: ['node', 'require', 'default'] }
      : options,
  );
