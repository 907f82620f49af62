import assert from 'node:assert/strict';
import {test} from 'node:test';
import {build, type Plugin, type Rolldown} from 'vite';
import {classicScripts} from '../../web/plugins/classic-scripts.ts';

const sources: Record<string, string> = {
  entry: 'import("part").then(console.log)',
  part: 'export const answer = 42',
};

async function fileNames(...plugins: Plugin[]) {
  const {output} = (await build({
    configFile: false,
    logLevel: 'silent',
    build: {write: false, rolldownOptions: {input: 'entry'}},
    plugins: [
      {
        name: 'sources',
        enforce: 'pre',
        resolveId: id => (id in sources ? id : null),
        load: id => sources[id],
      },
      ...plugins,
    ],
  })) as Rolldown.RolldownOutput;
  return output.map(file => file.fileName);
}

test('a classic script never has the name under which a browser may hold the module', async () => {
  const modules = await fileNames();
  const scripts = await fileNames(classicScripts());
  assert.equal(scripts.length, 2);
  assert.deepEqual(
    scripts.filter(name => modules.includes(name)),
    [],
  );
});
