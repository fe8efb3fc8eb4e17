export interface ScheduledNotification {
  title: string;
  body: string;
  triggerAt: Date;
  /** The `boxturtle://` link that a tap opens. */
  url: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt when it still can; resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled notification, then schedules `notifications`. Calls run in order. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Reports each tap, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
