import type {
  LocalNotification,
  NotificationAction,
  Notifier,
} from '@/device/notifier';
import type { Unsubscribe } from '@/device/system';

type ActionHandler = (action: NotificationAction) => Promise<void>;

export class FakeNotifier implements Notifier {
  /** The notifications that are in the tray now. */
  displayed: LocalNotification[] = [];
  /** Every `show` call, replacements included. Each one sounds or vibrates. */
  readonly history: LocalNotification[] = [];
  private actionHandler: ActionHandler | null = null;

  async cancel(id: string): Promise<void> {
    this.displayed = this.displayed.filter((item) => item.id !== id);
  }

  async cancelAll(): Promise<void> {
    this.displayed = [];
  }

  /** Delivers a press on a notification, or on its Acknowledge button. */
  async emitAction(action: NotificationAction): Promise<void> {
    if (!this.actionHandler) {
      throw new Error(`No handler is set for action type "${action.type}".`);
    }
    await this.actionHandler(action);
  }

  onAction(handler: ActionHandler): Unsubscribe {
    this.actionHandler = handler;
    return () => {
      this.actionHandler = null;
    };
  }

  async show(notification: LocalNotification): Promise<void> {
    this.history.push(notification);
    this.displayed = [
      ...this.displayed.filter((item) => item.id !== notification.id),
      notification,
    ];
  }
}
