import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** In a browser, Skia's WebAssembly must be running before any module that imports Skia loads. */
export async function loadSkia() {
  // Downloaded here, because a download that fails inside CanvasKit is an unhandled rejection.
  const response = await fetch(wasmUrl);
  if (!response.ok) throw new Error(`GET ${wasmUrl} returned status ${response.status}`);
  const objectUrl = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => objectUrl });
  URL.revokeObjectURL(objectUrl);
}
