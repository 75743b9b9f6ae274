import { format } from 'date-fns/format';

import { printable } from './printable';
import type { TrafficLine } from './trafficLog';

const KINDS: Record<TrafficLine['kind'], { sender: string; mark?: string }> = {
  sent: { sender: 'App' },
  read: { sender: 'Bar' },
  stat: { sender: 'Bar' },
  echo: { sender: 'Bar', mark: 'Echo' },
  unread: { sender: 'Bar', mark: 'Unread' },
  event: { sender: '' },
};

/** One line of the traffic, as the screen and the report both show it. */
export const lineWords = ({ at, kind, text }: TrafficLine) => ({
  time: format(at, 'HH:mm:ss.SSS'),
  text: printable(text),
  ...KINDS[kind],
});
