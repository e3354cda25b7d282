import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

/** Compiles SkSL. Use `float` for geometry in `source`: `half` has 16 bits on a phone's GPU. */
export function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`Skia could not compile the shader:\n${source}`);
  return effect;
}
