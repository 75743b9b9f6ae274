// The native half of react-native-notify-kit 10.7.1, written from its Java, Kotlin and Objective-C.
// The library's real JavaScript runs on top, so its validators see everything that we send.
import { EventEmitter } from 'node:events';

import { FakeClock } from '../support/fakeClock';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, appBlocked: 4, channelBlocked: 5 };
/** HeadlessTask.kt starts its first task this late. */
const FIRST_TASK_MS = 500;

export class FakeNotifications {
  readonly clock = new FakeClock();
  readonly appState = { currentState: 'active' };
  allowed = true;
  userAllows = true;
  prompts = 0;
  /** How long each of the next displays takes on the library's thread pool. */
  displayMs: number[] = [];
  displayFails = false;
  readonly channels = new Map();
  categories = [];
  readonly displayed = new Map();
  readonly triggers = new Map();
  /** The notification that started the service. */
  service = null;
  needlessServiceStarts = 0;
  runningTasks = 0;
  private hasRunTask = false;
  private readonly tasks = new Map();
  private readonly emitter = new EventEmitter();

  constructor(private readonly os: 'android' | 'ios') {}

  private readonly module = {
    getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
    getNotificationSettings: async () => ({ authorizationStatus: Number(this.allowed) }),
    requestPermission: async () => {
      this.prompts += 1;
      this.allowed ||= this.userAllows;
      return this.module.getNotificationSettings();
    },
    createChannels: async (channels) => channels.forEach((one) => this.channels.set(one.id, one)),
    isChannelBlocked: async (id) => this.channels.get(id)?.blocked === true,
    setNotificationCategories: async (categories) => void (this.categories = categories),
    displayNotification: async (notification) => {
      await new Promise<void>((resolve) => this.clock.after(this.displayMs.shift() ?? 5, resolve));
      if (this.displayFails) throw new Error('The system refused the notification');
      if (notification.android?.asForegroundService) this.startService(notification);
      const channel = this.channels.get(notification.android?.channelId);
      if (this.os === 'android' && (!channel || channel.blocked)) return;
      if (this.allowed) this.displayed.set(notification.id, notification);
    },
    stopForegroundService: async () => {
      if (!this.service) this.needlessServiceStarts += 1;
      // The call only sends an intent. The service, and its notification, go a moment later.
      const { service } = this;
      this.service = null;
      this.clock.after(20, () => this.service || this.displayed.delete(service?.id));
    },
    createTriggerNotification: async (notification, { timestamp }) => {
      const deliver = () => this.displayed.set(notification.id, notification);
      this.triggers.get(notification.id)?.();
      this.triggers.set(notification.id, this.clock.after(timestamp - Date.now(), deliver));
    },
    getDisplayedNotifications: async () => this.shown.map((notification) => ({ notification })),
    cancelDisplayedNotification: async (id) => this.cancel(id),
    cancelDisplayedNotificationsWithIds: async (ids) => ids.forEach((id) => this.cancel(id)),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => this.cancel(id)),
    cancelAllNotifications: async () => {
      [...this.displayed.keys()].forEach((id) => this.cancel(id));
      this.triggers.forEach((cancel) => cancel());
      this.triggers.clear();
    },
  };

  /** What the library and the adapter import from React Native. */
  reactNative() {
    const { emitter } = this;
    return {
      Platform: { OS: this.os },
      AppState: this.appState,
      AppRegistry: { registerHeadlessTask: (name, provider) => this.tasks.set(name, provider) },
      TurboModuleRegistry: { getEnforcing: () => this.module },
      NativeEventEmitter: function () {
        return emitter;
      },
    };
  }

  get shown() {
    return [...this.displayed.values()];
  }

  get titles() {
    return this.shown.map(({ title }) => title);
  }

  /** The buttons that the system draws on the first notification, as `[label, id]`. */
  get buttons(): [string, string][] {
    const [{ android, ios }] = this.shown;
    if (android)
      return (android.actions ?? []).map(({ title, pressAction }) => [title, pressAction.id]);
    const category = this.categories.find(({ id }) => id === ios.categoryId);
    return (category?.actions ?? []).map(({ title, id }) => [title, id]);
  }

  /** Taps a button, or with no label the notification itself. */
  tap(label?: string) {
    const [notification] = this.shown;
    const id = label ? new Map(this.buttons).get(label) : 'default';
    if (this.os === 'ios' || notification.android.autoCancel) this.cancel(notification.id);
    this.send(label ? 'actionPress' : 'press', { notification, pressAction: { id } });
  }

  swipeNotification() {
    const [notification] = this.shown;
    this.displayed.delete(notification.id);
    // ForegroundService.java remembers the first notification only, and posts that one again, with no event.
    if (this.service) this.displayed.set(this.service.id, this.service);
    else this.send('dismissed', { notification });
  }

  blockApp() {
    this.allowed = false;
    this.displayed.clear();
    this.send('appBlocked', { blocked: true });
  }

  blockChannel(id: string) {
    this.channels.get(id).blocked = true;
    this.send('channelBlocked', { channel: this.channels.get(id) });
  }

  private cancel(id: string) {
    if (id !== this.service?.id) this.displayed.delete(id);
  }

  private startService(notification) {
    if (this.service) return;
    if (this.appState.currentState !== 'active')
      throw new Error('ForegroundServiceStartNotAllowedException');
    this.service = notification;
    this.clock.after(this.hasRunTask ? 0 : FIRST_TASK_MS, async () => {
      this.hasRunTask = true;
      this.runningTasks += 1;
      await this.tasks.get(SERVICE_TASK)()({ notification });
      this.runningTasks -= 1;
    });
  }

  private send(name: keyof typeof EVENT_TYPES, detail: object) {
    const event = { type: EVENT_TYPES[name], detail };
    if (this.appState.currentState === 'active') this.emitter.emit(EVENT, event);
    else if (this.os === 'ios') this.emitter.emit(`${EVENT}-background`, event);
    else void this.tasks.get(EVENT)()(event);
  }
}
