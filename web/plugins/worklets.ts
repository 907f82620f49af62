import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';
import manifest from '../../package.json' with {type: 'json'};
import {cached, projectRoot} from './cache.ts';

const candidates =
  /\/src\/.*\.tsx?$|node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;

const hasWorklets =
  /['"]worklet['"]|\b(use(Animated\w+|DerivedValue|FrameCallback)|with(Timing|Spring|Decay|Repeat)|runOnUI\w*|scheduleOnUI)\(|\bGesture\./;

/** Reanimated needs this Babel plugin. Without it, animations silently stay still. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: candidates, code: hasWorklets},
      async handler(code, id) {
        const version = manifest.devDependencies['react-native-worklets'];
        const output = await cached([version, id, code], async () => {
          const result = await transformAsync(code, {
            cwd: projectRoot,
            filename: id,
            babelrc: false,
            configFile: false,
            parserOpts: {
              plugins: id.endsWith('.ts')
                ? ['typescript']
                : ['typescript', 'jsx'],
            },
            plugins: [
              [
                'react-native-worklets/plugin',
                {omitNativeOnlyData: true, substituteWebPlatformChecks: true},
              ],
            ],
          });
          return result?.code ?? code;
        });
        return {code: output.toString(), map: null};
      },
    },
  };
}
