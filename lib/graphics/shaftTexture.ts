import type { SkImage } from '@shopify/react-native-skia';

import type { RainSampler } from '@/lib/rain/rainSampler';
import { findShaftDistances, SHAFT_BEARING_COUNT } from '@/lib/sky/rainShafts';

import { createRgbaImage } from './rgbaPixels';

const NO_SHAFT_PIXEL = [255, 0, 0, 255];

/** Enough for the steps of either playback loop. A texture is under 3 kB. */
const MAX_TEXTURE_COUNT = 8;

/** From least to most recently used. */
const textureBySampler = new Map<RainSampler, SkImage>();

function createShaftTexture(sampler: RainSampler): SkImage {
  const bytes = findShaftDistances(sampler).flatMap((distance) =>
    distance === null ? NO_SHAFT_PIXEL : [distance, 255, 0, 255],
  );
  return createRgbaImage(new Uint8Array(bytes).buffer, SHAFT_BEARING_COUNT);
}

/**
 * Returns one row of pixels, clockwise from north. Red is the distance in cells at which the shaft starts, and
 * green is 255 where there is one. The image is cached, so the caller must not dispose it.
 */
export function getShaftTexture(sampler: RainSampler): SkImage {
  const texture = textureBySampler.get(sampler) ?? createShaftTexture(sampler);
  textureBySampler.delete(sampler);
  textureBySampler.set(sampler, texture);

  if (textureBySampler.size > MAX_TEXTURE_COUNT) {
    const [[oldestSampler, oldestTexture]] = textureBySampler;
    textureBySampler.delete(oldestSampler);
    oldestTexture.dispose();
  }
  return texture;
}
