import type { SimulatedBar } from '@/dev/bar/simulatedBar';
import type { BarConfig } from '@/domain/schemas';
import type { Clock } from '@/link/clock';
import { isPowerSurely } from '@/link/events';
import { selectOpenAlerts } from '@/redux/notices';
import { selectControlsReady, selectLinkedConfig, selectPending } from '@/redux/selectors';
import type { RootState } from '@/redux/types';

import { expectedOnBar } from './expected';
import type { Violate } from './wireJudge';

/** Judges what the screen shows against the bar: invariants D, G, I, and confirmations in E. */
export class ScreenJudge {
  storingUntil = 0;

  /** By address. A new one is watched from when it is stored, which is Infinity until then. */
  private listedAt = new Map<number, number>();
  private connectedAt = 0;
  private lastPongAt = 0;
  private forksSynced = false;
  private judged: unknown[] = [];
  private readonly stats = new Map<number, { at: number; present: boolean }>();

  constructor(
    private readonly bar: SimulatedBar,
    private readonly clock: Clock,
    private readonly violate: Violate,
  ) {}

  connected() {
    this.forksSynced = false;
  }

  show(config: BarConfig | undefined) {
    this.listedAt = new Map(
      config?.modules.map(({ address }) => [address, this.listedAt.get(address) ?? Infinity]),
    );
  }

  heard(frame: string, { live }: RootState) {
    const [type, address, present] = frame.split(';');
    const at = this.clock.now();
    if (type === 'STAT') this.stats.set(Number(address), { at, present: present === '1' });
    if (type !== 'PONG') return;
    this.lastPongAt = at;
    if (live.link.status === 'connected') return;
    this.connectedAt = at;
    this.stats.clear();
  }

  barChanged(state: RootState) {
    const { 'FH;C': cut, 'FH;T': tear } = this.bar.held;
    if (this.bar.powered && this.forksSynced && Number(tear) < Number(cut) + 20)
      this.violate('G', `the bar runs with cutting ${cut} and tearing ${tear}`);
    this.judged = [];
    this.judge(state);
  }

  judge(state: RootState) {
    const silentMs = Math.round(this.clock.now() - this.lastPongAt);
    if (this.bar.powered && isPowerSurely(state.live.power, 'off'))
      this.violate('D', 'a running bar shows as Off');
    if (state.live.link.status === 'connected' && silentMs > 6500)
      this.violate('I', 'Connected outlasted the last PONG by more than 6.5 s');
    this.judgePresence(state);
    if (selectControlsReady(state)) this.judgeConfirmations(state);
  }

  private judgeConfirmations(state: RootState) {
    const config = selectLinkedConfig(state)!;
    if (this.judged[0] === config && this.judged[1] === state.live.settings) return;
    this.judged = [config, state.live.settings];
    this.forksSynced ||= !selectPending(state, config.bar.id, 'cutHeightMm', 'tearHeightMm');
    for (const [key, target, value] of expectedOnBar(config)) {
      const held = this.bar.held[target];
      if (held !== value && !selectPending(state, config.bar.id, key))
        this.violate('E', `${key} shows ${value} as confirmed, and the bar holds ${held}`);
    }
  }

  private judgePresence(state: RootState) {
    const now = this.clock.now();
    const alerts = selectOpenAlerts(state);
    for (const { id, address, enabled } of selectLinkedConfig(state)?.modules ?? []) {
      if (now > this.storingUntil && this.listedAt.get(address) === Infinity)
        this.listedAt.set(address, now);
      const watched = enabled && state.live.link.status === 'connected';
      const { at, present } = this.stats.get(address) ?? { at: this.connectedAt, present: true };
      if (alerts.some(({ moduleId }) => moduleId === id)) {
        if (!watched || (present && now - at < 2900))
          this.violate('I', `a false alert on address ${address}`);
      } else if (watched && now - Math.max(at, this.listedAt.get(address)!) > 3000) {
        this.violate('I', `no alert on silent address ${address}`);
      }
    }
  }
}
