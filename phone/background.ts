import { AppState, Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import { Listeners } from '@/link/listeners';

import { inOrder } from './inOrder';
import { CATEGORIES, CHANNELS, toNative } from './notifications';
import type { Background, BackgroundEvent, BarNotification } from './services';

const LASTING_ID = 'lasting';
/** A stopping service removes its notification a moment later, so what follows has its own id. */
const PARTING_ID = 'parting';
const WARNING_ID = 'warning';

const mayNotify = async () =>
  (await notifee.getNotificationSettings()).authorizationStatus === AuthorizationStatus.AUTHORIZED;

/**
 * On Android the notification holds a foreground service. On iOS, Bluetooth traffic keeps the app
 * running, and the notification only informs.
 */
export class PhoneBackground implements Background {
  private readonly events = new Listeners<BackgroundEvent>();
  /** The library runs calls on a thread pool, where a late update would restart a stopped service. */
  private readonly enqueue = inOrder();
  /** What the notification says while background work is started. */
  private lasting: BarNotification | null = null;
  private endTasks: (() => void)[] = [];
  private hasAsked = false;

  constructor() {
    // Android runs JavaScript timers in the background only while this task is unfinished.
    notifee.registerForegroundService(async () => {
      if (this.lasting) await new Promise<void>((resolve) => this.endTasks.push(resolve));
    });
    notifee.onBackgroundEvent(async (event) => this.receive(event));
    // Native modules may not be ready while the entry is being loaded.
    void this.enqueue(async () => {
      notifee.onForegroundEvent((event) => this.receive(event));
      await notifee.createChannels(Object.values(CHANNELS));
      await notifee.setNotificationCategories(CATEGORIES);
      // What an earlier launch said about the bar's power may no longer be true.
      await notifee.cancelDisplayedNotifications([LASTING_ID, PARTING_ID]);
    });
  }

  async askPermission(): Promise<void> {
    // Android pauses the app for a request even when it shows no prompt, so ask once a launch.
    if (this.hasAsked) return;
    this.hasAsked = true;
    try {
      if (!(await mayNotify())) await notifee.requestPermission({ badge: false });
    } catch {
      // `start` finds out that notifications are not allowed.
    }
  }

  start(notification: BarNotification): Promise<boolean> {
    return this.enqueue(async () => {
      try {
        if (!(await mayNotify()) || (await notifee.isChannelBlocked(CHANNELS.running.id)))
          return false;
        this.lasting = notification;
        await this.display(LASTING_ID, notification);
        return true;
      } catch {
        this.lasting = null;
        return false;
      }
    });
  }

  show(notification: BarNotification): void {
    void this.enqueue(async () => {
      if (!this.lasting) return this.display(PARTING_ID, notification);
      this.lasting = notification;
      await this.refresh();
    });
  }

  renew(warning: BarNotification, ms: number): void {
    // Android does not suspend an app that holds a foreground service.
    void this.enqueue(() => (Platform.OS === 'ios' ? this.putOff(warning, ms) : this.checkWords()));
  }

  stop(): void {
    void this.enqueue(async () => {
      // Stopping a service that does not run would start it first.
      if (!this.lasting) return;
      this.lasting = null;
      this.endTasks.splice(0).forEach((end) => end());
      await notifee.stopForegroundService();
    });
    void this.enqueue(() => notifee.cancelAllNotifications());
  }

  onEvent(callback: (event: BackgroundEvent) => void) {
    return this.events.add(callback);
  }

  private async display(id: string, notification: BarNotification): Promise<void> {
    const native = this.describe(id, notification);
    // Android drops an update to a channel that the user has muted, and keeps the old words.
    const muted = await notifee.isChannelBlocked(native.android.channelId);
    await notifee.displayNotification(
      muted ? this.describe(id, { ...notification, rings: false }) : native,
    );
  }

  private describe(id: string, notification: BarNotification) {
    return toNative(notification, {
      id,
      android: Platform.OS === 'android',
      onScreen: AppState.currentState === 'active',
      holdsService: id === LASTING_ID,
    });
  }

  private async putOff(warning: BarNotification, ms: number): Promise<void> {
    await notifee.createTriggerNotification(this.describe(WARNING_ID, warning), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + ms,
    });
    // An earlier one may have been shown, and the app has woken since.
    await notifee.cancelDisplayedNotification(WARNING_ID);
  }

  /** When the service's notification is swiped, the library silently puts its first words back. */
  private async checkWords(): Promise<void> {
    if (!this.lasting) return;
    const { title } = this.describe(LASTING_ID, this.lasting);
    const displayed = await notifee.getDisplayedNotifications();
    if (!displayed.some(({ notification }) => notification.title === title)) await this.refresh();
  }

  private async refresh(): Promise<void> {
    // A notification that cannot change would go on saying that the bar is running.
    if (this.lasting) await this.display(LASTING_ID, this.lasting).catch(() => this.withdraw());
  }

  /** iOS removes a notification that is tapped or swiped. */
  private restore(): void {
    void this.enqueue(() => this.refresh());
  }

  private withdraw(): void {
    if (this.lasting) this.events.emit('withdrawn');
  }

  private receive({ type, detail }: Event): void {
    const button = detail.pressAction?.id;
    switch (type) {
      case EventType.PRESS:
        this.restore();
        return this.events.emit('open');
      case EventType.ACTION_PRESS:
        if (button === 'switchOff' || button === 'silence') this.events.emit(button);
        return;
      case EventType.DISMISSED:
        return this.restore();
      case EventType.APP_BLOCKED:
        if (detail.blocked) this.withdraw();
        return;
      case EventType.CHANNEL_BLOCKED:
        if (detail.channel?.id === CHANNELS.running.id && detail.channel.blocked) this.withdraw();
    }
  }
}
