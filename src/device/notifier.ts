import type { Unsubscribe } from './system';

/**
 * - `panic`: looping siren, full-screen intent, time-sensitive.
 * - `duress`: vibration only, content hidden on the lock screen.
 * - `emergency`: siren once, full-screen intent, time-sensitive.
 * - `general`: the system's default sound.
 */
export type NotificationKind = 'duress' | 'emergency' | 'general' | 'panic';

/** The record that a notification opens. */
export interface NotificationTarget {
  subjectId: string;
  topic: string;
}

export interface LocalNotification {
  body: string;
  canAcknowledge: boolean;
  /** Showing the same `id` again replaces the notification and sounds again. */
  id: string;
  kind: NotificationKind;
  target: NotificationTarget;
  title: string;
}

export interface NotificationAction {
  target: NotificationTarget;
  type: 'acknowledge' | 'open';
}

export interface Notifier {
  cancel(id: string): Promise<void>;
  /** Leaves the background service's own notification in place. */
  cancelAll(): Promise<void>;
  /**
   * Sets the one handler for presses in the foreground, in the background and
   * on a cold start. The process stays alive until `handler` settles.
   */
  onAction(handler: (action: NotificationAction) => Promise<void>): Unsubscribe;
  show(notification: LocalNotification): Promise<void>;
}
