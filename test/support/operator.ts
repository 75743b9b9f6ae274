import { expect, type Page } from '@playwright/test';

import { BarDatabase } from '@/db/barDatabase';
import type { Faults } from '@/dev/bar/faults';
import { SIMULATED_DEVICE, type SimulatedLink } from '@/dev/bar/simulatedLink';
import { changeBar } from '@/domain/edits';
import type { BarConfig } from '@/domain/schemas';

import { MemoryStorage } from './memoryStorage';
import { barWith, upTo } from './sampleConfigs';

declare global {
  var standIn: SimulatedLink;
}

export const paired = changeBar({
  deviceId: SIMULATED_DEVICE.id,
  deviceName: SIMULATED_DEVICE.name,
});

export const northBar = (moduleCount = 8) => paired(barWith(upTo(moduleCount)));

/** Works the app in a browser by its accessible names, and the simulated bar behind it. */
export class Operator {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  switch = (name: string) => this.page.getByRole('switch', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  choice = (name: string) => this.page.getByRole('combobox', { name, exact: true });
  text = (text: string | RegExp) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });
  part = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });

  /** Starts the app on a phone that has these bars stored. */
  async launch(
    bars: BarConfig[] = [],
    path = '/',
    alter = (_stored: Map<string, string>): unknown => null,
  ) {
    const storage = new MemoryStorage();
    await new BarDatabase(storage).save(bars);
    alter(storage.values);
    await this.page.goto(`${this.url}/metadata.json`);
    await this.page.evaluate(
      (entries) => {
        localStorage.clear();
        for (const [key, value] of entries) localStorage.setItem(key, value);
      },
      [...storage.values],
    );
    await this.page.goto(this.url + path);
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  /** Taps a button of the open sheet or dialog. */
  async answer(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async hold(name: string, ms = 1500) {
    await this.button(name).click({ delay: ms });
  }

  async type(name: string, text: string) {
    await this.field(name).fill(text);
    await this.field(name).press('Enter');
  }

  /** Launches with one paired bar, and ends on Control with every module reporting. */
  async connect(config = northBar(), ...others: BarConfig[]) {
    await this.launch([config, ...others]);
    await this.tap(new RegExp(`^${config.bar.name}`));
    for (const { position } of config.modules.slice(0, 4))
      await expect(this.part(`tile-${position}`)).toContainText('mm');
    await expect(this.text('–')).toHaveCount(0);
    await this.received();
  }

  async powerOn() {
    await this.switch('Power').click();
    await expect(this.switch('Power')).toBeChecked();
  }

  async enterAdvanced() {
    await this.tap('Menu', 'Advanced settings');
    await this.hold('Hold to enter');
    await expect(this.button('Bars')).toBeVisible();
  }

  fault(faults: Partial<Faults>) {
    return this.page.evaluate((change) => standIn.bar.setFaults(change), faults);
  }

  held() {
    return this.page.evaluate(() => standIn.bar.held);
  }

  /** The commands that the bar got since the last look. */
  received() {
    return this.page.evaluate(() =>
      standIn.traffic.splice(0).flatMap(({ frame }) => /^#\d+ (.*)/.exec(frame)?.[1] ?? []),
    );
  }

  stored() {
    return this.page.evaluate(() => ({ ...localStorage }) as Record<string, string>);
  }

  /** Makes one of the browser's own methods throw, also after a reload. Returns what mends it. */
  async sabotage(method: string) {
    const script = `globalThis.intact = ${method}; ${method} = () => { throw new Error('sabotaged'); }; null`;
    await this.page.addInitScript(script);
    await this.page.evaluate(script);
    return () => this.page.evaluate(`${method} = intact; null`);
  }

  /** Makes Control's drawing throw once. */
  async crashControl() {
    const mend = await this.sabotage('Math.sign');
    const { width, height } = this.page.viewportSize()!;
    await this.page.setViewportSize({ width: width + 1, height });
    await expect(this.text('Something went wrong')).toBeVisible();
    await mend();
  }

  /** As when the user switches to another app, or back. */
  setOnScreen(shown: boolean) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      shown ? 'visible' : 'hidden',
    );
  }
}
