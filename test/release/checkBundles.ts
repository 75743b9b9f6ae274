// Reads what `npm run export:phones` built from the release entry.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Just under an empty app that imports the same libraries plainly: see docs/performance.md. */
const ANDROID_BUDGET = { bytecode: 5_290_000, assets: 2_500_000 };

const exported = (path: string) => join(__dirname, '../../dist', path);
const readJson = (path: string) => JSON.parse(readFileSync(exported(path), 'utf8'));
const sizeOf = (path: string) => statSync(exported(path)).size;

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;
  const from = (folder: string) => sources.filter((source) => source.startsWith(`/${folder}/`));

  assert.notDeepEqual(from('ble'), [], `${platform}: the Bluetooth adapter is missing`);
  assert.notDeepEqual(
    from('node_modules/react-native-ble-plx'),
    [],
    `${platform}: ble-plx is missing`,
  );
  assert.deepEqual(
    [...from('dev'), ...from('test')],
    [],
    `${platform}: a stand-in is in the release`,
  );

  const bytecode = sizeOf(bundle);
  const assetBytes = [...new Set<string>(assets.map(({ path }) => path))].reduce(
    (sum, path) => sum + sizeOf(path),
    0,
  );
  console.log(
    `${platform}: ble-plx in, no stand-in, ${bytecode} bytes of bytecode, ${assetBytes} of assets`,
  );
  if (platform !== 'android') continue;
  assert.ok(bytecode <= ANDROID_BUDGET.bytecode, 'the bytecode is over its budget');
  assert.ok(assetBytes <= ANDROID_BUDGET.assets, 'the assets are over their budget');
}
