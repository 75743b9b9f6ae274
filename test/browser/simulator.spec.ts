import { expect, test } from './fixtures';

test('the panel sets the bar’s traits and addresses, reboots it, and puts devices in reach', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.connect();
  await app.powerOn();
  for (const name of ['Show firmware traits', 'ACK;#17', 'End in CR alone', '64-byte buffer'])
    await app.switch(name).click();

  await app.tap('Reboot');
  await expect(app.part('status')).toContainText('quiet');
  await expect(app.text(/bar: +ACK;#\d+/)).toBeVisible();

  await app.field('Own addresses, say, 11 12 13').fill('21, 22 99');
  await expect(app.switch('Stop STAT for address 22')).toBeVisible();
  await app.switch('Twin of the same name').click();
  await app.switch('Incompatible device').click();
  expect(
    await page.evaluate(() => {
      const { addresses, traits, faults } = standIn.bar;
      return [addresses, traits.lineEnding, faults.connectFailure, standIn.otherDevices];
    }),
  ).toEqual([[21, 22], '\r', 'incompatible', ['twin']]);

  await app.tap('Reset the firmware');
  await expect(app.switch('64-byte buffer')).not.toBeChecked();
});
