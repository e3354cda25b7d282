import { Skia } from '@shopify/react-native-skia';

/** Not `jest.spyOn`, which would retain the arguments and result of every call. */
function observeResults(object, methodName, onResult) {
  const method = object[methodName];
  object[methodName] = (...args) => {
    const result = method.apply(object, args);
    onResult(result);
    return result;
  };
}

/** Returns a live set of the Skia images that have been created and not yet disposed. */
export function trackSkiaImages() {
  const images = new Set();

  function trackImage(image) {
    images.add(image);
    observeResults(image, 'dispose', () => images.delete(image));
  }

  observeResults(Skia.Image, 'MakeImage', trackImage);
  observeResults(Skia.Image, 'MakeImageFromEncoded', trackImage);
  observeResults(Skia.Surface, 'Make', (surface) => observeResults(surface, 'makeImageSnapshot', trackImage));
  return images;
}
