import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
// eslint-disable-next-line import/no-extraneous-dependencies -- Skia pins the build that it needs
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';

export const loadCanvasKit = () => LoadSkiaWeb({locateFile: () => wasm});
