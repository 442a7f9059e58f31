import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationTarget } from '@/device/notifier';

export interface DeliveryReceipt {
  sequence: number;
  subjectId: string;
}

interface NotificationsState {
  /** A pressed notification whose screen the navigator has yet to open. */
  pendingTarget: NotificationTarget | null;
  /** The latest sequence shown for each subject, newest first. */
  receipts: DeliveryReceipt[];
}

const MAX_RECEIPT_COUNT = 500;

const initialState: NotificationsState = { pendingTarget: null, receipts: [] };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    recordReceipt: (state, { payload }: PayloadAction<DeliveryReceipt>) => {
      const otherReceipts = state.receipts.filter(
        ({ subjectId }) => subjectId !== payload.subjectId,
      );
      state.receipts = [payload, ...otherReceipts].slice(0, MAX_RECEIPT_COUNT);
    },
    setPendingTarget: (
      state,
      { payload }: PayloadAction<NotificationTarget | null>,
    ) => {
      state.pendingTarget = payload;
    },
  },
  selectors: {
    selectHasReceipt: (state, { sequence, subjectId }: DeliveryReceipt) =>
      state.receipts.some(
        (receipt) =>
          receipt.subjectId === subjectId && receipt.sequence >= sequence,
      ),
    selectPendingTarget: (state) => state.pendingTarget,
  },
});

export const { recordReceipt, setPendingTarget } = notificationsSlice.actions;
export const { selectHasReceipt, selectPendingTarget } =
  notificationsSlice.selectors;
