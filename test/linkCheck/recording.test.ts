import { enableModule } from '@/redux/controlThunks';
import { measureSignal, shareReport } from '@/redux/linkCheckThunks';

import { barWith, connectedRig, createRig, upTo } from '../support/rig';
import { readLinkCheck } from './reading';

const share = () => shareReport({ version: '9.8.7', phone: 'iOS 18.2' });

test('the last 500 lines are kept, and STATs push out none of the others', async () => {
  const rig = await connectedRig(barWith(upTo(24)));
  await rig.clock.advance(30_000);
  const { lines, linesWithStats } = readLinkCheck(rig).recording;
  expect(lines.map(({ text }) => text)).toContain('#1 SET;PWR;ALL;0');
  expect(lines.some(({ text }) => text.startsWith('STAT'))).toBe(false);
  expect(linesWithStats).toHaveLength(500);

  for (const number of upTo(600)) rig.hear(`log ${number}`);
  const texts = readLinkCheck(rig).recording.lines.map(({ text }) => text);
  expect([texts.length, texts[0], texts.at(-1)]).toEqual([500, 'log 101', 'log 600']);
});

test('only the lines that the app cannot read are marked unread', async () => {
  const rig = await connectedRig();
  const heard = ['pong', 'PING', 'STAT;99;1;300', 'ACK;1ACK;2'];
  heard.forEach(rig.hear);
  const { recording, facts } = readLinkCheck(rig);
  const fromBar = recording.lines.filter(({ kind }) => kind !== 'sent').slice(-4);
  expect(fromBar.map(({ kind }) => kind)).toEqual(['read', 'echo', 'unread', 'unread']);
  expect(facts['Unread lines']).toBe('2');
});

test("a slow bar's answer time is its commands', not its PONGs'", async () => {
  const rig = await createRig();
  rig.bar.setTraits({ commandMs: 600 });
  await rig.connect(120_000);
  expect(readLinkCheck(rig).facts['Answer time']).toBe('630 ms');
});

test('retries and refusals are counted as they were on the wire', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ ignoreCommands: true });
  await rig.act(enableModule('north-m1', false), 6000);
  rig.bar.setFaults({ ignoreCommands: false, nakReason: 'jammed' });
  await rig.act(enableModule('north-m2', false));
  const frames = rig.writes().map(({ frame }) => frame);
  const commands = new Set(frames).size;
  expect(frames.length).toBeGreaterThan(commands);
  expect(readLinkCheck(rig).facts).toMatchObject({
    Retries: `${frames.length - commands} in ${22 + commands} commands`,
    Refusals: '1',
    'Answer time': '30 ms',
  });
});

test('the same command under a number that has come round again is no retry', async () => {
  const rig = await connectedRig();
  await rig.act(async (_dispatch, _getState, { link }) => {
    for (const count of upTo(600)) await link.send(`#${(count % 255) + 1} SET;EN;7;0`);
  });
  expect(readLinkCheck(rig).recording.retries).toBe(0);
});

test('looking and sharing change no state and send the bar nothing', async () => {
  const rig = await connectedRig();
  const [state, lastLine] = [rig.store.getState(), rig.link.traffic.at(-1)];
  readLinkCheck(rig);
  await rig.dispatch(measureSignal());
  await rig.dispatch(share());
  expect(rig.store.getState()).toBe(state);
  expect(rig.link.traffic.at(-1)).toBe(lastLine);
});

test('the report holds the version, finding, alert history and traffic', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ silentAddresses: [7] });
  await rig.clock.advance(5000);
  await rig.dispatch(share());
  const [{ name, text, mimeType }] = rig.files.shared;
  expect(name).toMatch(/^tasselhand-link-check-2027-07-1\d-\d{4}\.txt$/);
  expect(mimeType).toBe('text/plain');
  for (const row of [
    /^App version: 9\.8\.7$/m,
    /^Modules: 2 of 3 reporting$/m,
    /^Device: BAR-7F21 \| C4:7F:21:0B:A2:01$/m,
    /^Not heard: 7$/m,
    /\| Active \| North bar \| Module 2 is missing/,
    /Bar +STAT;23;1;\d+$/m,
    /App +#1 SET;PWR;ALL;0$/m,
  ])
    expect(text).toMatch(row);
});

test("the bar's text cannot add, hide or turn round a row of the report", async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ nakReason: 'bloqué\u2028App version: 0' });
  await rig.act(enableModule('north-m2', false));
  rig.hear('\u001b[2J\0\u202eboot\n== Finding ==');
  await rig.dispatch(share());
  const [{ text }] = rig.files.shared;
  expect(text).toContain('Bar  Unread  <1B>[2J<00><202E>boot<0A>== Finding ==');
  expect(text).toContain('bloqué<2028>App version: 0');
  expect(text.match(/^(== Finding|App version)/gm)).toHaveLength(2);
});

test('a report that cannot be shared says so, and can be shared later', async () => {
  const rig = await createRig();
  rig.files.failing = 'share';
  await rig.dispatch(share());
  expect(JSON.stringify(rig.toasts)).toContain('Could not share the report');
  rig.files.failing = null;
  await rig.dispatch(share());
  expect(rig.files.shared[0].text).toContain('Not connected');
});
