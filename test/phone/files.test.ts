// The adapter on fakes of expo-file-system, expo-sharing and expo-document-picker 57, from their Kotlin.
const CACHE = 'file:///cache';
const PICKED_URI = 'content://downloads/document/7';

function launch() {
  const phone = { disk: new Map(), shared: [], document: null, bytesRead: 0 };
  const read = (uri: string) => {
    phone.bytesRead += phone.disk.get(uri).length;
    return phone.disk.get(uri);
  };
  class File {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get size() {
      return phone.disk.get(this.uri).length;
    }
    write(text: string) {
      if (/[|[\]^]/.test(this.uri)) throw new Error('Illegal character in path');
      if (this.uri.lastIndexOf('/') !== CACHE.length) throw new Error('No such file or directory');
      phone.disk.set(this.uri, text);
    }
    text = async () => read(this.uri);
  }
  jest.resetModules();
  jest.doMock('expo-file-system', () => ({ File, Paths: { cache: CACHE } }));
  jest.doMock('expo-sharing', () => ({
    async shareAsync(uri, { mimeType }) {
      if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
      phone.shared.push([uri, phone.disk.get(uri), mimeType]);
    },
  }));
  jest.doMock('expo-document-picker', () => ({
    async getDocumentAsync({ type = '*/*', copyToCacheDirectory = true }) {
      const { text, ...details } = phone.document ?? {};
      if (!text || ![details.mimeType, '*/*'].includes(type))
        return { canceled: true, assets: null };
      phone.disk.set(PICKED_URI, text);
      if (copyToCacheDirectory) read(PICKED_URI);
      return { canceled: false, assets: [{ ...details, uri: PICKED_URI }] };
    },
  }));
  return { phone, files: jest.requireActual('@/phone/files').phoneFiles };
}

test('it shares the text as a local file, whatever the bar in its name is called', async () => {
  const { phone, files } = launch();
  await files.share('Bars.json', '{"old":1}', 'application/json');
  await files.share('Bars.json', '{}', 'application/json');
  await files.share('../Åkra 4:1 [N/S].txt', 'Report', 'text/plain');
  expect(phone.shared.slice(1)).toEqual([
    [`${CACHE}/Bars.json`, '{}', 'application/json'],
    [`${CACHE}/..-Åkra 4-1 -N-S-.txt`, 'Report', 'text/plain'],
  ]);
});

test.each([
  ['states', 7],
  ['does not state', null],
])('a file of any type whose source %s its size is measured unread', async (_how, size) => {
  const { phone, files } = launch();
  phone.document = {
    name: 'ATT1.bin',
    mimeType: 'application/octet-stream',
    size,
    text: '{"a":1}',
  };
  const picked = await files.pick();
  expect([picked.name, picked.size, phone.bytesRead]).toEqual(['ATT1.bin', 7, 0]);
  expect(await picked.readText()).toBe('{"a":1}');
});

test('a cancelled pick gives null', async () => {
  expect(await launch().files.pick()).toBeNull();
});
