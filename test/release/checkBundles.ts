// Reads what `npm run export:phones` built from the release entry. It fails on a bundle with the
// wrong contents or one that has grown, and reports the size against its target.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The bytecode of an empty app with one bare import of each library: see docs/performance.md. */
const EMPTY_APP_BYTES = { android: 5_353_556, ios: 5_173_532 };

/** The target is missed by about this much, and the gap must not widen unnoticed. */
const MOST_BYTES_OVER_TARGET = 460_000;

const REQUIRED_FOLDERS = [
  'ble',
  'phone',
  'node_modules/react-native-ble-plx',
  'node_modules/react-native-notify-kit',
  'node_modules/expo-audio',
  'node_modules/expo-sharing',
];

const exported = (path: string) => join(__dirname, '../../dist', path);
const readJson = (path: string) => JSON.parse(readFileSync(exported(path), 'utf8'));
const sizeOf = (path: string) => statSync(exported(path)).size;
const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

for (const [platform, target] of Object.entries(EMPTY_APP_BYTES)) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;
  const from = (folder: string) => sources.filter((source) => source.startsWith(`/${folder}/`));

  for (const folder of REQUIRED_FOLDERS) {
    assert.notDeepEqual(from(folder), [], `${platform}: ${folder} is missing`);
  }
  assert.deepEqual(
    [...from('dev'), ...from('test')],
    [],
    `${platform}: a stand-in is in the release`,
  );
  const sounds = assets.filter(({ ext }) => ext === 'wav');
  assert.equal(sounds.length, 2, `${platform}: the alarm or the cue is missing`);

  const bytecode = sizeOf(bundle);
  const assetBytes = [...new Set<string>(assets.map(({ path }) => path))].reduce(
    (sum, path) => sum + sizeOf(path),
    0,
  );
  console.log(`${platform}: the real adapters are in, and no stand-in
  bytecode ${megabytes(bytecode)}, target ${megabytes(target)}: ${bytecode <= target ? 'met' : 'MISSED'}
  assets ${megabytes(assetBytes)}`);
  assert.ok(bytecode <= target + MOST_BYTES_OVER_TARGET, `${platform}: the bytecode has grown`);
}
