import { api } from '../api';
import type { Schemas } from '../types';

export type Notice = Schemas['Notice'];

export const { useSendTestNotificationMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sendTestNotification: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/deliveries/test' }),
    }),
  }),
});
