import { Buffer } from 'node:buffer';

import { NORDIC } from './fakePeripheral';
import { allowed, answering, connected, watch } from './rig';

describe.each(['android31', 'ios'] as const)('on %s', (phone) => {
  test('a frame is one base64 write without response, newline included', async () => {
    const { link, manager, outcomeOf } = await answering(phone);
    expect(await outcomeOf(link.send('#17 SET;EN;3;0'))).toBe('done');
    expect(manager.peripheral.writes).toMatchObject([
      { value: 'IzE3IFNFVDtFTjszOzAK', withResponse: false },
    ]);
  });

  test('a bar that has only writes with response and indications works too', async () => {
    const { link, manager, connect, outcomeOf, frames } = await allowed(phone);
    manager.peripheral.services[NORDIC.service] = [
      { uuid: NORDIC.write, isWritableWithResponse: true },
      { uuid: NORDIC.notify, isIndicatable: true },
    ];
    await connect();
    await outcomeOf(link.send('PING'));
    expect(frames).toContain('PONG');
  });

  test('a failed write fails only its own frame', async () => {
    const { link, manager, clock, frames } = await connected(phone);
    manager.peripheral.writeErrors = [401];
    const sent = ['#1 SET;EN;1;0', '#2 SET;EN;2;0'].map((frame) => watch(link.send(frame)));
    await clock.advance(100);
    expect(sent).toEqual([{ outcome: 'unreachable' }, { outcome: 'done' }]);
    expect(frames).toEqual(['ACK;2']);
  });

  test('a write that hangs ends the connection, and what waited is never written', async () => {
    const { link, manager, clock, connect, states } = await answering(phone);
    manager.peripheral.stalled = true;
    const sent = ['PING', '#1 SET;PWR;ALL;1'].map((frame) => watch(link.send(frame)));
    await clock.advance(3000);
    expect(sent).toEqual([{ outcome: 'unreachable' }, { outcome: 'unreachable' }]);
    expect(states).toEqual(['connected', 'disconnected']);
    manager.peripheral.stalled = false;
    expect(await connect()).toBe('done');
    expect(manager.peripheral.writes).toMatchObject([{ text: 'PING\n' }]);
  });

  test('each base64 fragment is decoded alone, even in the middle of a character', async () => {
    const { manager, frames } = await connected(phone);
    const bytes = Buffer.from('NAK;7;vérin bloqué\n');
    for (let cut = 1; cut < bytes.length; cut++) {
      manager.peripheral.notify(bytes.subarray(0, cut));
      manager.peripheral.notify(bytes.subarray(cut));
    }
    expect(frames).toEqual(Array(bytes.length - 1).fill('NAK;7;vérin bloqué'));
  });

  test.each([1, 2, 3])('a burst is answered whole and in order, cut by seed %i', async (seed) => {
    const { link, clock, frames } = await connected(phone, seed);
    const numbers = Array.from({ length: 100 }, (_, index) => index + 1);
    for (const number of numbers) void link.send(`#${number} SET;H0;24;${number * 5}`);
    await clock.advance(1000);
    expect(frames).toEqual(numbers.map((number) => `ACK;${number}`));
  });

  test('half a line does not carry over to the next connection', async () => {
    const { manager, drop, connect, frames } = await connected(phone);
    manager.peripheral.notify('ACK;1');
    drop();
    await connect();
    manager.peripheral.notify('PONG\n');
    expect(frames).toEqual(['PONG']);
  });

  test('nothing is reported after disconnect, though the monitor still gets data', async () => {
    const { link, manager, frames } = await connected(phone);
    link.onFrame(() => void link.disconnect());
    manager.peripheral.notify('ACK;1\nACK;2\n');
    expect(manager.peripheral.monitorCount).toBe(1);
    manager.peripheral.notify('ACK;3\n');
    expect(frames).toEqual(['ACK;1']);
  });
});
