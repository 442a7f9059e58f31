import { v4 as createUuid } from 'uuid';

import { isPermanentError, toRequestError } from '@/data/errors';
import { ignoreError, waitAtMost } from '@/utils/async';
import { getElapsedMs } from '@/utils/time';

import { getGroupHeads, isAlertItem } from './items';
import { getRetryDelayMs, isDue, scheduleNextAttempt } from './retrySchedule';
import type {
  OutboxEntry,
  OutboxItem,
  OutboxOptions,
  OutboxOwner,
} from './types';

interface Attempt {
  completion: Promise<void>;
  startedAt: number;
}

/** One reconnect calls `retryNow` several times, and must not repeat an alert for each. */
const MIN_REPEAT_INTERVAL_MS = 1_000;
const ALERT_WRITE_TIMEOUT_MS = 1_000;
const UNATTEMPTED = { attemptCount: 0, isSending: false, nextAttemptAt: 0 };

/**
 * The durable send queue. Every alert group sends on its own, even after its
 * owner has signed out. Other items go one at a time, which leaves the HTTP
 * client's connections free for alerts, and only while their owner is signed in.
 */
export class Outbox {
  /** The upload queue, which waits for this one and shares its retry triggers. */
  dependentQueue?: { retryNow(): void; sendDueItems(): void };
  items: OutboxItem[] = [];

  /** The latest request in flight for each item id. */
  private readonly attempts = new Map<string, Attempt>();
  private lastSequence = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Items whose last write failed. Each failed attempt repeats the write. */
  private readonly unwrittenIds = new Set<string>();

  constructor(private readonly options: OutboxOptions) {}

  /** Adds the stored items that are not in memory. Resolves to false if a read failed. */
  async load(): Promise<boolean> {
    const { isComplete, items } = await this.options.storage.readAll();
    const addedItems = items
      .filter(({ id }) => !this.findItem(id))
      .map((item) => ({ ...item, ...UNATTEMPTED }));
    this.lastSequence = Math.max(
      this.lastSequence,
      items.at(-1)?.sequence ?? 0,
    );
    this.setItems([...addedItems, ...this.items]);
    return isComplete;
  }

  /**
   * Stores `entry`, then sends it. Rejects if the write fails, so that the form
   * keeps its input. An alert is sent even if its write fails or hangs.
   * With `finalData`, the item waits for that body. A restart sends the stored one.
   */
  async enqueue(
    entry: OutboxEntry,
    owner: OutboxOwner,
    finalData?: Promise<unknown>,
  ): Promise<void> {
    const item: OutboxItem = {
      ...entry,
      ...owner,
      ...UNATTEMPTED,
      enqueuedAt: Date.now(),
      failureReason: null,
      formatVersion: 1,
      id: createUuid(),
      // Holds the item's position in its group until the write completes.
      isSending: true,
      sequence: ++this.lastSequence,
    };
    this.setItems([...this.items, item]);
    const write = this.writeItem(item);
    try {
      await (isAlertItem(item)
        ? waitAtMost(write.catch(ignoreError), ALERT_WRITE_TIMEOUT_MS)
        : write);
      if (finalData) {
        void finalData.then((data) => this.releaseItem(item, data));
      } else {
        this.updateItem(item.id, { isSending: false });
      }
    } catch (error) {
      this.unwrittenIds.delete(item.id);
      this.setItems(this.items.filter(({ id }) => id !== item.id));
      throw error;
    } finally {
      this.sendDueItems();
    }
  }

  /** Safe to call at any time: timers can stop while the app is in the background. */
  sendDueItems(): void {
    const now = Date.now();
    const candidates = this.getCandidates();
    const dueItems = candidates.filter((item) =>
      isDue(item.nextAttemptAt, now),
    );
    dueItems.filter(isAlertItem).forEach((item) => this.startAttempt(item));
    const nextItem = dueItems.find((item) => !isAlertItem(item));
    if (nextItem) {
      this.startAttempt(nextItem);
    }

    clearTimeout(this.timer);
    this.timer = scheduleNextAttempt(candidates, now, () =>
      this.sendDueItems(),
    );
    this.dependentQueue?.sendDueItems();
  }

  /**
   * Makes every pending item due. An item in flight is repeated as soon as it
   * fails, and an alert in flight without waiting for that.
   */
  retryNow(): void {
    this.setItems(this.items.map((item) => ({ ...item, nextAttemptAt: 0 })));
    this.items.filter(isAlertItem).forEach((item) => this.repeatAttempt(item));
    this.sendDueItems();
    this.dependentQueue?.retryNow();
  }

  /** Makes the group's failed items pending again, in their original order. */
  retryGroup(groupId: string): void {
    this.items
      .filter((item) => item.groupId === groupId && !item.isSending)
      .forEach(({ id }) => {
        this.updateItem(id, { ...UNATTEMPTED, failureReason: null });
        this.persistItem(id);
      });
    this.sendDueItems();
  }

  /** Attempts everything once. Hidden items are not awaited: the delay would show. */
  async flush(): Promise<void> {
    this.retryNow();
    for (;;) {
      const visibleAttempts = this.items
        .filter((item) => !item.isHidden)
        .flatMap((item) => this.attempts.get(item.id)?.completion ?? []);
      if (visibleAttempts.length === 0) {
        return;
      }
      await Promise.all(visibleAttempts);
    }
  }

  async removeItems(predicate: (item: OutboxItem) => boolean): Promise<void> {
    const removedItems = this.items.filter(predicate);
    removedItems.forEach(({ id }) => this.unwrittenIds.delete(id));
    this.setItems(this.items.filter((item) => !predicate(item)));
    await Promise.all(
      removedItems.map((item) => this.options.storage.remove(item)),
    );
  }

  /** The first pending item of each group, unless it is waiting for a request or its owner. */
  private getCandidates(): OutboxItem[] {
    const userId = this.options.getSignedInUserId();
    const isBusy = this.items.some(
      (item) => !isAlertItem(item) && this.attempts.has(item.id),
    );
    return getGroupHeads(this.items).filter(
      (item) =>
        !item.isSending &&
        (isAlertItem(item) || (!isBusy && item.userId === userId)),
    );
  }

  private releaseItem({ id, request }: OutboxItem, data: unknown): void {
    this.updateItem(id, { isSending: false, request: { ...request, data } });
    this.persistItem(id);
    this.sendDueItems();
  }

  /** The request in flight is not aborted, because it may be slow and not hanging. */
  private repeatAttempt(item: OutboxItem): void {
    const attempt = this.attempts.get(item.id);
    if (attempt) {
      const ageMs = getElapsedMs(attempt.startedAt, Date.now());
      setTimeout(
        () => {
          if (
            this.attempts.get(item.id) === attempt &&
            this.findItem(item.id)
          ) {
            this.startAttempt(item);
          }
        },
        Math.max(0, MIN_REPEAT_INTERVAL_MS - ageMs),
      );
    }
  }

  private startAttempt(item: OutboxItem): void {
    const isLatest = (): boolean =>
      this.attempts.get(item.id)?.completion === completion;
    const completion: Promise<void> = this.options
      .send(item)
      .then(
        (response) => {
          if (isLatest() || this.findItem(item.id)) {
            this.completeItem(item, response);
          }
        },
        (error: unknown) =>
          isLatest()
            ? this.recordFailure(item, error)
            : this.incrementAttemptCount(item.id),
      )
      .finally(() => this.sendDueItems());
    this.attempts.set(item.id, { completion, startedAt: Date.now() });
    this.updateItem(item.id, {
      isSending: true,
      nextAttemptAt: Number.MAX_SAFE_INTEGER,
    });
  }

  private completeItem(item: OutboxItem, response: unknown): void {
    this.attempts.delete(item.id);
    this.options.onSent(item, response);
    // If the removal fails, the next start repeats an idempotent request.
    this.removeItems(({ id }) => id === item.id).catch(ignoreError);
  }

  private recordFailure(item: OutboxItem, error: unknown): void {
    this.attempts.delete(item.id);
    const requestError = toRequestError(error);
    const { attemptCount, nextAttemptAt } = this.findItem(item.id) ?? item;
    const isRetryRequested = nextAttemptAt === 0;
    this.updateItem(item.id, {
      attemptCount: attemptCount + 1,
      isSending: false,
      nextAttemptAt: isRetryRequested
        ? 0
        : Date.now() + getRetryDelayMs(attemptCount + 1),
    });
    if (isPermanentError(requestError)) {
      this.updateItem(item.id, { failureReason: requestError.message });
      this.persistItem(item.id);
      this.options.onRefused(item);
    } else if (this.unwrittenIds.has(item.id)) {
      this.persistItem(item.id);
    }
  }

  private incrementAttemptCount(id: string): void {
    const attemptCount = (this.findItem(id)?.attemptCount ?? 0) + 1;
    this.updateItem(id, { attemptCount });
  }

  private async writeItem(item: OutboxItem): Promise<void> {
    this.unwrittenIds.add(item.id);
    await this.options.storage.write(item);
    this.unwrittenIds.delete(item.id);
    // A slow write can finish after its item has been sent or wiped.
    if (!this.findItem(item.id)) {
      await this.options.storage.remove(item);
    }
  }

  /** If this write fails, the stored item keeps its request and its earlier state. */
  private persistItem(id: string): void {
    const item = this.findItem(id);
    if (item) {
      this.writeItem(item).catch(ignoreError);
    }
  }

  private findItem(id: string): OutboxItem | undefined {
    return this.items.find((item) => item.id === id);
  }

  private updateItem(id: string, changes: Partial<OutboxItem>): void {
    this.setItems(
      this.items.map((item) =>
        item.id === id ? { ...item, ...changes } : item,
      ),
    );
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items;
    this.options.onChange(items);
  }
}
