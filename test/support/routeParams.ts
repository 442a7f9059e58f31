import type { DestinationName, ScreenParams } from '@/navigation/types';

/** Parameters for every route that requires some. The record need not exist. */
export const ROUTE_PARAMS: Omit<ScreenParams, DestinationName> = {
  AlertDetail: { alertId: 'alert-1' },
  OwnAlert: { alertId: 'alert-1' },
  StatusNote: { noteId: 'note-1' },
};
