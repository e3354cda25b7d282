function loadConfig(googleMapsApiKey) {
  process.env.GOOGLE_MAPS_ANDROID_API_KEY = googleMapsApiKey;
  jest.resetModules();
  return require('@/app.config').default;
}

test('a Google Maps key reaches the plugin and enables the map', () => {
  const { plugins, extra } = loadConfig(' test-key\n');

  expect(plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'test-key' }]);
  expect(extra).toEqual({ hasGoogleMapsKey: true });
});

test('a blank Google Maps key disables the map', () => {
  expect(loadConfig(' ').extra).toEqual({ hasGoogleMapsKey: false });
});

// `false` in either plugin deletes NSMotionUsageDescription.
test.each([
  ['expo-sensors', 'motionPermission'],
  ['expo-location', 'motionUsagePermission'],
])('the %s plugin receives the motion usage description', (pluginName, optionName) => {
  const [, options] = loadConfig('').plugins.find(([name]) => name === pluginName);

  expect(options[optionName]).toEqual(expect.stringContaining('motion sensors'));
});
