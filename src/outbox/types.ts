import type { OutboxStorage } from './OutboxStorage';

export interface OutboxRequest<Data = unknown> {
  data: Data;
  method: 'DELETE' | 'PATCH' | 'POST' | 'PUT';
  url: string;
}

/** What a feature hands to the outbox. The request must be idempotent. */
export interface OutboxEntry<Data = unknown> {
  /** Items with the same `groupId` are sent in the order of enqueueing. */
  groupId: string;
  /** The cache tags to invalidate once the server has accepted the request. */
  invalidatedTags: string[];
  /** Excludes the item from every screen, counter and warning. */
  isHidden?: boolean;
  /** `<domain>.<action>`, by which a feature finds its own pending items. */
  kind: string;
  /** Names the item on the outbox screen. */
  label: string;
  request: OutboxRequest<Data>;
}

/** The stored format. A later release must read every earlier `formatVersion`. */
export interface StoredOutboxItem<Data = unknown> extends OutboxEntry<Data> {
  /** Set for alerts and their follow-ups, which are stored in the keychain. */
  alertToken: string | null;
  enqueuedAt: number;
  /** The server's reason for a permanent refusal. Null while the item is pending. */
  failureReason: string | null;
  formatVersion: 1;
  id: string;
  organisationId: string;
  sequence: number;
  userId: string;
}

export interface OutboxItem<Data = unknown> extends StoredOutboxItem<Data> {
  attemptCount: number;
  isSending: boolean;
  nextAttemptAt: number;
}

export type OutboxOwner = Pick<
  StoredOutboxItem,
  'alertToken' | 'organisationId' | 'userId'
>;

export interface OutboxOptions {
  getSignedInUserId(): string | undefined;
  onChange(items: OutboxItem[]): void;
  /** Runs after `item` has been marked as failed. */
  onRefused(item: OutboxItem): void;
  /** Runs before `item` leaves the list that `onChange` reports. */
  onSent(item: OutboxItem, response: unknown): void;
  send(item: OutboxItem): Promise<unknown>;
  storage: OutboxStorage;
}
