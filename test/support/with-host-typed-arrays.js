/** Extends a Jest environment with the host realm's typed arrays, which native addons check for and return. */
module.exports = function withHostTypedArrays(BaseEnvironment) {
  return class extends BaseEnvironment {
    constructor(...args) {
      super(...args);
      Object.assign(this.global, { ArrayBuffer, BigInt64Array, Float32Array, Int32Array, Uint8Array });
    }
  };
};
