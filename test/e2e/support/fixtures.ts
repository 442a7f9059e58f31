import { writeFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';

import { ApiClient } from './ApiClient';
import { Organisation, type TestUser, type UserKey } from './Organisation';
import { Phone, type InstallOptions } from './Phone';
import { Stack, type StackOptions } from './Stack';

export interface SignedInPhone extends Phone {
  /** Calls the API in the phone's session. */
  api: ApiClient;
  user: TestUser;
}

interface PhoneOptions extends Omit<InstallOptions, 'credentials'> {
  isOnShift?: boolean;
}

export interface TestFixtures {
  /** Opens the app, signed in and with its socket connected. */
  openPhone: (
    user: TestUser | UserKey,
    options?: PhoneOptions,
  ) => Promise<SignedInPhone>;
  /** Opens the app as installed with `options`: by default, at Sign-in. */
  installPhone: (options?: InstallOptions) => Promise<Phone>;
  /** Meridian Logistics, alone in an otherwise empty database. */
  organisation: Organisation;
  /** The theme preference of every phone in the test. */
  theme: InstallOptions['theme'];
}

interface WorkerFixtures {
  stack: Stack;
  stackOptions: StackOptions;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  stackOptions: [{}, { option: true, scope: 'worker' }],

  stack: [
    async ({ stackOptions }, use) => {
      const stack = await Stack.create(stackOptions);
      try {
        await stack.start();
        await use(stack);
      } finally {
        await stack.stop();
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  theme: ['dark', { option: true }],

  organisation: [
    async ({ stack }, use, testInfo) => {
      await stack.reset();
      await use(await Organisation.create(stack, 'Meridian Logistics'));
      if (testInfo.status !== testInfo.expectedStatus) {
        const path = testInfo.outputPath('server.log');
        writeFileSync(path, stack.logLines.join('\n'));
        await testInfo.attach('server.log', { path });
      }
    },
    { auto: true },
  ],

  installPhone: async ({ browser, stack, theme }, use) => {
    const phones: Phone[] = [];
    await use(async (options) => {
      const phone = await Phone.install(
        await browser.newContext(),
        stack.previewUrl,
        {
          theme,
          ...options,
        },
      );
      phones.push(phone);
      await phone.startApp();
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(
      phones.flatMap((phone) => phone.errors.map((error) => error.stack)),
    ).toEqual([]);
  },

  openPhone: async ({ installPhone, organisation, stack }, use) => {
    await use(async (userOrKey, { isOnShift, ...options } = {}) => {
      const user = organisation.getUser(userOrKey);
      const tokens = await organisation.issueTokens(user);
      const api = new ApiClient(stack.apiUrl, tokens.accessToken);
      if (isOnShift) {
        await api.post('/shifts', { siteId: user.siteId });
      }
      const phone = await installPhone({
        ...options,
        credentials: { ...tokens, user: await api.get('/me') },
      });
      await phone.waitForSocket();
      return Object.assign(phone, { api, user });
    });
  },
});

export { expect };
