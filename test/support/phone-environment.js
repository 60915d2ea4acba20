const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const withHostTypedArrays = require('./with-host-typed-arrays');

module.exports = withHostTypedArrays(ReactNativeEnvironment);
