import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const APP_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
const LIBRARY_SOURCE =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)\/.*\.js$/;
// Babel is slow, so it skips modules that can hold no worklet.
const WORKLET_HINT = /worklet|reanimated|gesture|useAnimated|useDerivedValue|runOnUI/i;

/** Runs the worklets Babel plugin, which records the values that each worklet captures. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, LIBRARY_SOURCE], code: WORKLET_HINT },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          presets: ['@babel/preset-typescript'],
          plugins: [
            ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
