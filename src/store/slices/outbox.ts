import {
  createSelector,
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { OutboxItem } from '@/outbox/types';

/** An outbox item as screens see it. Tokens stay out of the store. */
export type QueuedItem<Data = unknown> = Omit<OutboxItem<Data>, 'alertToken'>;

const initialState: QueuedItem[] = [];

/** Mirrors the signed-in user's items, without the hidden ones. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    // Batched, so that no render runs between an alert's write and its request.
    setQueuedItems: {
      prepare: prepareAutoBatched<QueuedItem[]>(),
      reducer: (_, { payload }: PayloadAction<QueuedItem[]>) => payload,
    },
  },
  selectors: { selectQueuedItems: (state) => state },
});

export const { setQueuedItems } = outboxSlice.actions;
export const { selectQueuedItems } = outboxSlice.selectors;

/** Creates a selector for the items of `kind`, whose request body is `Data`. */
export function createQueuedItemsSelector<Data>(
  kind: string,
): (state: { outbox: QueuedItem[] }) => QueuedItem<Data>[] {
  return createSelector(
    selectQueuedItems,
    (items) => items.filter((item) => item.kind === kind) as QueuedItem<Data>[],
  );
}
