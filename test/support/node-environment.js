const { TestEnvironment } = require('jest-environment-node');
const withHostTypedArrays = require('./with-host-typed-arrays');

module.exports = withHostTypedArrays(TestEnvironment);
