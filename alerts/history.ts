import { type Alert, type AlertCode, CATALOGUE } from './catalogue';
import type { AlertKind, Words } from './entry';

export const ALERTS_KEPT = 50;

/** One row of the history. */
export type AlertEvent = Words & {
  id: number;
  /** Null for trouble with the phone while no bar is linked. */
  barId: string | null;
  kind: AlertKind;
  code: AlertCode;
  /** The first of the modules that it is about. */
  moduleId: string | null;
  /** The wall time of its latest occurrence, and of its first. */
  at: number;
  firstAt: number;
  times: number;
  cleared: boolean;
  /** The ids of its faults that have not ended. */
  faultIds: string[];
  /** The row as it was before its latest occurrence. */
  previous?: AlertEvent;
};

export type Occasion = Pick<AlertEvent, 'id' | 'barId' | 'at'>;

/** The advice on the link changes with the circumstances. Elsewhere it names the cause. */
const isSame = (event: AlertEvent, alert: Alert) =>
  event.code === alert.code &&
  event.title === alert.title &&
  (alert.kind === 'linkLost' || (event.advice === alert.advice && event.detail === alert.detail));

/** Puts the alert on top. A repeat takes over the earlier row and is counted. */
export function withAlert(events: AlertEvent[], alert: Alert, occasion: Occasion): AlertEvent[] {
  const { kind, code, title, advice, detail, moduleIds, faults } = alert;
  const earlier = events.find((event) => event.barId === occasion.barId && isSame(event, alert));
  const rows = events.filter((event) => event !== earlier);
  // The oldest cleared row makes room. An open one goes only if all are open.
  if (rows.length >= ALERTS_KEPT)
    rows.splice(rows.map(({ cleared }) => cleared).lastIndexOf(true), 1);
  const row: AlertEvent = {
    ...occasion,
    kind,
    code,
    title,
    advice,
    detail,
    moduleId: moduleIds[0] ?? null,
    firstAt: earlier?.firstAt ?? occasion.at,
    times: (earlier?.times ?? 0) + 1,
    cleared: false,
    faultIds: faults.map(({ id }) => id),
    previous: earlier && { ...earlier, previous: undefined },
  };
  return [row, ...rows];
}

/** Takes back a row's latest occurrence, which has turned out to be the start of something else. */
export const withoutOccurrence = (events: AlertEvent[], id: number): AlertEvent[] =>
  events
    .flatMap((event) => (event.id === id ? (event.previous ?? []) : event))
    .sort((a, b) => b.id - a.id);

/** The open row of an earlier stage of this alert, such as a silent bar for Lost. */
export const earlierStageOf = (events: AlertEvent[], { code }: Alert): AlertEvent | undefined =>
  events.find((event) => !event.cleared && CATALOGUE[code].growsFrom?.includes(event.code));

/** Clears each row whose faults have all ended. Returns the same list if no fault has. */
export function withFaultsEnded(
  events: AlertEvent[],
  hasEnded: (faultId: string, code: AlertCode) => boolean,
) {
  const changes = ({ faultIds, code }: AlertEvent) => faultIds.some((id) => hasEnded(id, code));
  if (!events.some(changes)) return events;
  return events.map((event) => {
    if (!changes(event)) return event;
    const faultIds = event.faultIds.filter((id) => !hasEnded(id, event.code));
    return { ...event, faultIds, cleared: faultIds.length === 0 };
  });
}
