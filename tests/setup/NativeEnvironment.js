const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ExpoEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Adds Skia's WebAssembly build, so that tests decode real PNGs and run the real shader. */
module.exports = class NativeEnvironment extends ExpoEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
  }
};
