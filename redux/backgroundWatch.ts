import { LINK_MS } from '@/domain/linkTimings';
import { WATCH_MS } from '@/domain/watchTimings';
import type { BarSession } from '@/link/barSession';
import { type Clock, Timer } from '@/link/clock';
import type { BackgroundEvent, PhoneServices } from '@/phone/services';

import { silence } from './alertThunks';
import { switchOff } from './controlThunks';
import { selectAlarmSounding } from './notices';
import {
  selectLastingNotification,
  selectPartingNotification,
  STOPPED_WATCHING,
} from './notificationSelectors';
import { phoneChanged } from './phoneSlice';
import { selectLinkedBarId, selectMayBeRunning } from './selectors';
import type { AppDispatch, RootState } from './types';

type Tools = PhoneServices & {
  clock: Clock;
  session: BarSession;
  dispatch: AppDispatch;
  getState(): RootState;
};

const selectWatching = (state: RootState) =>
  selectLinkedBarId(state) !== null && !state.phone.gaveUp;

/** Once the bar is off, a grant lasts until the alarm is answered. A refusal no longer matters. */
const selectNeedsBackground = (state: RootState) =>
  selectWatching(state) &&
  (selectMayBeRunning(state) || (state.phone.background === 'held' && selectAlarmSounding(state)));

/**
 * Keeps the phone watching a bar that may be running, on the screen or off it. Off the screen the
 * link is monitored only under a notification: without one, it is paused.
 */
export class BackgroundWatch {
  /** The notification that the phone was last given, as JSON. */
  private shown = '';
  private latestStart: Promise<boolean> | null = null;
  private keptAwake = false;
  private openWindows = 0;
  private readonly giveUp: Timer;
  private readonly renewal: Timer;
  private readonly shutDown: Timer;

  constructor(private readonly tools: Tools) {
    this.giveUp = new Timer(tools.clock);
    this.renewal = new Timer(tools.clock);
    this.shutDown = new Timer(tools.clock);
    tools.background.onEvent((event) => this.handle(event));
  }

  /** Brings the phone in line with the store. */
  review(): void {
    const state = this.tools.getState();
    const { background } = state.phone;
    this.countTimeOutOfTouch(state);
    if (selectWatching(state) !== this.keptAwake) this.keepAwake();

    if (!selectNeedsBackground(state)) {
      if (background !== 'released') this.release();
    } else if (background === 'released') {
      void this.acquire();
    } else if (background === 'held') {
      this.updateNotification();
    }
  }

  leaveScreen(): void {
    const { dispatch, session } = this.tools;
    this.review();
    session.leaveScreen();
    dispatch(phoneChanged({ onScreen: false }));
    this.pauseUnlessGranted();
  }

  returnToScreen(): void {
    const { dispatch, session, background } = this.tools;
    dispatch(phoneChanged({ onScreen: true, gaveUp: false }));
    if (!this.mayBeGranted) {
      // Removes a parting notification, and asks afresh: the user may have been to the settings.
      background.stop();
      dispatch(phoneChanged({ background: 'released' }));
    }
    this.giveUp.stop();
    this.keepAwake();
    session.returnToScreen();
  }

  /**
   * Returns what to call when the window closes. Android tells of a swipe in no other way, and it
   * also closes a window in order to replace it.
   */
  openWindow(): () => void {
    this.openWindows += 1;
    this.shutDown.stop();
    return () => {
      this.openWindows -= 1;
      if (this.openWindows === 0)
        this.shutDown.start(WATCH_MS.windowReturnsWithin, () => this.switchOffAndHangUp());
    };
  }

  private switchOffAndHangUp(): void {
    const { dispatch, getState, session, sounder } = this.tools;
    const { onScreen, background } = getState().phone;
    if (onScreen || background === 'released') return;
    // The phone may kill the app as soon as background work ends, so the bar gets time to answer.
    void dispatch(switchOff());
    sounder.playCue();
    this.shutDown.start(WATCH_MS.lastAckWithin, () => {
      dispatch(silence());
      // The parting notification must be worded before the link forgets the bar's power.
      this.review();
      session.close();
    });
  }

  private get mayBeGranted(): boolean {
    const { background } = this.tools.getState().phone;
    return background === 'held' || background === 'asking';
  }

  private async acquire(): Promise<void> {
    const { dispatch, getState, background } = this.tools;
    const notification = selectLastingNotification(getState());
    this.shown = JSON.stringify(notification);
    dispatch(phoneChanged({ background: 'asking' }));
    const start = (this.latestStart = background.start(notification));
    const granted = await start;
    if (start !== this.latestStart) return;
    if (!granted) return this.end('refused');
    dispatch(phoneChanged({ background: 'held' }));
    this.renew();
  }

  private updateNotification(): void {
    const notification = selectLastingNotification(this.tools.getState());
    const json = JSON.stringify(notification);
    if (json !== this.shown) this.tools.background.show(notification);
    this.shown = json;
  }

  /** Keeps the heartbeat's pace, but goes on without PONGs: an app that reports Lost is watching. */
  private renew(): void {
    this.tools.background.renew(STOPPED_WATCHING, WATCH_MS.stoppedWatchingAfter);
    this.renewal.start(LINK_MS.pingEvery, () => this.renew());
  }

  private release(): void {
    const state = this.tools.getState();
    this.end('released');
    if (!state.phone.onScreen) this.tools.background.show(selectPartingNotification(state));
  }

  private end(outcome: 'released' | 'refused'): void {
    this.latestStart = null;
    this.renewal.stop();
    this.tools.background.stop();
    this.tools.dispatch(phoneChanged({ background: outcome }));
    this.pauseUnlessGranted();
  }

  private pauseUnlessGranted(): void {
    if (!this.tools.getState().phone.onScreen && !this.mayBeGranted) this.tools.session.pause();
  }

  private keepAwake(): void {
    this.keptAwake = selectWatching(this.tools.getState());
    this.tools.screen.keepAwake(this.keptAwake);
  }

  /** A phone that is carried home must not ring, search or stay lit all night. */
  private countTimeOutOfTouch(state: RootState): void {
    const { dispatch } = this.tools;
    if (selectLinkedBarId(state) === null || state.live.link.status === 'connected') {
      this.giveUp.stop();
      if (state.phone.gaveUp) dispatch(phoneChanged({ gaveUp: false }));
    } else if (!this.giveUp.running && !state.phone.gaveUp) {
      this.giveUp.start(WATCH_MS.giveUpAfter, () => {
        dispatch(silence());
        dispatch(phoneChanged({ gaveUp: true }));
      });
    }
  }

  private handle(event: BackgroundEvent): void {
    const { dispatch, getState, background } = this.tools;
    switch (event) {
      case 'switchOff':
        // iOS keeps a killed app's notification, and its button then starts an app with no link.
        if (selectLinkedBarId(getState()) === null) return background.show(STOPPED_WATCHING);
        return void dispatch(switchOff());
      case 'silence':
        return void dispatch(silence());
      case 'withdrawn':
        if (this.mayBeGranted) this.end('refused');
    }
  }
}
