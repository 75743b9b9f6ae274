export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "a, b and c", or "a, b and 5 more" when there are more than `most`. */
export function listOf(items: readonly (string | number)[], most = Infinity): string {
  const shown =
    items.length > most ? [...items.slice(0, most - 1), `${items.length - most + 1} more`] : items;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}

export const deviceLabel = (name: string | null): string => name || 'Unnamed device';

export const pairingLabel = (bar: {
  deviceId: string | null;
  deviceName: string | null;
}): string => (bar.deviceId ? deviceLabel(bar.deviceName) : 'Not paired');

/** "4.5 s" or "10 minutes", for running text. The space does not break. */
export const duration = (ms: number): string =>
  ms < 60_000 ? `${Math.round(ms / 100) / 10}\u00a0s` : countOf(ms / 60_000, 'minute');
