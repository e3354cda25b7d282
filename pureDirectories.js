/** Modules with no React, Expo or Skia import. ESLint enforces that, and Jest runs their tests in plain Node. */
module.exports = [
  'lib/attitude',
  'lib/feed',
  'lib/geo',
  'lib/location',
  'lib/map',
  'lib/notices',
  'lib/nowcast',
  'lib/radar',
  'lib/rain',
  'lib/sky',
  'lib/source',
  'lib/text',
];
