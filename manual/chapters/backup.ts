import { BACKUP_MAX_BARS, BACKUP_MAX_MB } from '@/domain/backup/format';

import { type Chapter, steps, topic } from '../markup';

export const backup: Chapter = {
  id: 'backup',
  title: 'Backup and copies',
  summary: 'Keep your bars, or move them to a new phone',
  body: [
    topic(
      'Save backup',
      `Your settings are on this phone alone. In <b>Advanced settings</b>, open <b>Bars</b> and tap
      <b>Save backup</b>. Send the file to yourself, or keep it somewhere off the phone. The same
      button in a bar’s editor saves only that bar.`,
    ),
    topic(
      'Import backup',
      'On a new phone, import before you connect. A new bar would give the machine the app’s defaults.',
    ),
    steps(
      `Tap <b>Import backup</b>, on the empty first screen or under <b>Bars</b>, and pick the file. It can
      hold ${BACKUP_MAX_BARS} bars, in ${BACKUP_MAX_MB}&nbsp;MB.`,
      'Switch off any bar that you do not want, then tap <b>Add</b> with the number of bars.',
      'Tap each bar in the list and connect it to its device. The pairing is not in the file.',
    ),
    `<p>No bar of yours is overwritten: a name that is taken gets a number. If the file cannot be used,
    the app says why and adds nothing.</p>`,
    topic(
      'Duplicate',
      `For several like machines, set one bar up, open it under <b>Bars</b> and tap <b>Duplicate</b>.
      The copy has everything but the pairing.`,
    ),
  ].join(''),
};
