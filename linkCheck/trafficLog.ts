export const LINES_KEPT = 500;

export type TrafficLine = {
  id: number;
  /** Wall time. */
  at: number;
  /** `sent` is the app's. `event` tells of the connection itself. The others came from the bar. */
  kind: 'sent' | 'read' | 'stat' | 'echo' | 'unread' | 'event';
  text: string;
};

function keepLatest(lines: TrafficLine[], line: TrafficLine): void {
  lines.push(line);
  if (lines.length > LINES_KEPT) lines.shift();
}

/** The latest lines in both directions, oldest first. */
export class TrafficLog {
  readonly withStats: TrafficLine[] = [];
  /** Kept apart, since the STATs of 24 modules would push out every other line within 21 s. */
  readonly withoutStats: TrafficLine[] = [];
  private lastId = 0;

  add(kind: TrafficLine['kind'], text: string, at: number): TrafficLine {
    const line = { id: ++this.lastId, at, kind, text };
    keepLatest(this.withStats, line);
    if (kind !== 'stat') keepLatest(this.withoutStats, line);
    return line;
  }
}
