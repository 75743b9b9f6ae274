import { selectAlarmSounding } from '@/redux/notices';

/** The stand-ins that the store was handed. */
export const phoneOf = (rig) => rig.dispatch((_dispatch, _getState, services) => services);

export const history = (rig) => rig.store.getState().alerts.events;

/** Newest first, as "Title ×2 (cleared)". */
export const rows = (rig) =>
  history(rig).map(
    ({ title, times, cleared }) =>
      `${title}${times > 1 ? ` ×${times}` : ''}${cleared ? ' (cleared)' : ''}`,
  );

export const titles = (rig) => rig.alerts().map(({ title }) => title);

export const sounding = (rig) => selectAlarmSounding(rig.store.getState());

/** Each cue, and each start of the alarm. */
export const sounds = (rig) => phoneOf(rig).sounder.heard.map(({ sound }) => sound);

export async function fault(rig, faults, ms) {
  rig.bar.setFaults(faults);
  await rig.clock.advance(ms);
}
