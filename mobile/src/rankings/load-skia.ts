import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** In a browser, Skia's WebAssembly must be running before any module that imports Skia loads. */
export const loadSkia = () => LoadSkiaWeb({ locateFile: () => wasmUrl });
