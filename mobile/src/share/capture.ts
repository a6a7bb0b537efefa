import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { imageSizes, type ShareFormat } from './formats';

// Keeps a story's canvas under Safari's limit of 16.7 megapixels.
const maxCanvasWidth = 3000;

/** Returns the layout width at which a captured poster needs no upscaling. */
export function getLayoutWidth(format: ShareFormat) {
  const { width } = imageSizes[format];
  const pixelRatio = PixelRatio.get();
  // A browser capture rasterizes the photo in CSS pixels, whatever the pixel ratio.
  return Platform.OS === 'web' ? Math.min(width, maxCanvasWidth / pixelRatio) : width / pixelRatio;
}

/** Captures `view` as a PNG of exactly the format's size, and returns its local URI. */
export function capturePoster(view: View, format: ShareFormat) {
  const { width, height } = imageSizes[format];
  // iOS takes the output size in points; Android and browsers take it in pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
}
