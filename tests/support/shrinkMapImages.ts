import { Skia } from '@shopify/react-native-skia';

/** Renders every map image as one pixel. It is for suites that render many and read the pixels of none. */
export function shrinkMapImages() {
  const makeSurface = Skia.Surface.Make.bind(Skia.Surface);
  Skia.Surface.Make = () => makeSurface(1, 1);
}
