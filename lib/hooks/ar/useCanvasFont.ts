// The package's root module would bundle all 18 weights.
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { type SkFont, useFont } from '@shopify/react-native-skia';
import { useWindowDimensions } from 'react-native';

import { getMaxFloatingFontScale } from '@/lib/sky/floatingFontScale';

const FONT_SIZE = 12;

/** Returns the font for text on a Skia canvas, or null while it loads. Skia does not apply the system's text size. */
export function useCanvasFont(): SkFont | null {
  const dimensions = useWindowDimensions();
  return useFont(
    Inter_600SemiBold,
    FONT_SIZE * Math.min(dimensions.fontScale, getMaxFloatingFontScale(dimensions)),
  );
}
