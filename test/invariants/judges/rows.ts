import type { BarConfig } from '@/domain/schemas';
import { selectControlsReady } from '@/redux/selectors';

import { commandIn } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';

/** Part of invariant E: in one edit, such as Next pass, rows go off before others go on. */
export class RowJudge implements Judge {
  /** The commands of the latest edit that have not been written yet. */
  private unwritten: string[] = [];

  constructor(private readonly world: World) {}

  edited(before: BarConfig) {
    const { shown, state } = this.world;
    const switched = shown.modules.filter(({ id, enabled }) =>
      before.modules.some((old) => old.id === id && old.enabled !== enabled),
    );
    if (switched.length === 0) return;
    // With earlier edits still on their way, a row may need no command at all.
    const standsAlone = selectControlsReady(state) && before.pending.length === 0;
    this.unwritten = standsAlone
      ? switched.map(({ address, enabled }) => `SET;EN;${address};${Number(enabled)}`)
      : [];
  }

  /** A sync keeps the spec's order, and an edit that was not stored is never sent. */
  stateChanged() {
    const { state } = this.world;
    if (!selectControlsReady(state) || state.bars.storageFailing) this.unwritten = [];
  }

  wrote(frame: string) {
    const { command = '', value } = commandIn(frame) ?? {};
    if (!this.unwritten.includes(command)) return;
    this.unwritten = this.unwritten.filter((each) => each !== command);
    if (value === '1' && this.unwritten.some((each) => each.endsWith(';0')))
      this.world.violate('E', 'a row went on before another went off', frame);
  }
}
