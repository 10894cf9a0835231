export interface Reminder {
  /** Scheduling an id again replaces the earlier reminder. */
  id: string;
  at: Date;
  title: string;
  body: string;
}

export interface Reminders {
  /** False in a browser, which can only remind while its page is open. */
  outliveTheApp: boolean;
  areAllowed: () => Promise<boolean>;
  /** Shows the system's prompt, if the system still will. */
  askPermission: () => Promise<void>;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  /** Makes these the only pending reminders. Android lists them under `channelName`. */
  replaceAll: (wanted: readonly Reminder[], channelName: string) => Promise<void>;
  /** Removes pending reminders and those on show. */
  clear: () => Promise<void>;
}
