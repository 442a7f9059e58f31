import { findFreePort } from '../../../../dev/stack/ports';
import { Service, type ServiceDefinition } from '../../../../dev/stack/Service';
import { defineWeb, getOrigin } from '../../../../dev/stack/services';
import { ApiClient } from '../../support/ApiClient';
import { test as base, expect } from '../../support/fixtures';
import type { UserKey } from '../../support/Organisation';

const MAX_ACKNOWLEDGEMENT_TIMEOUT_S = 300;

interface AlertFixtures {
  /** Calls the API as a user through a second web process, which holds no sockets. */
  createSecondWebClient: (user: UserKey) => Promise<ApiClient>;
  /** Keeps reminders out of every test that does not expire the deadline itself. */
  longAcknowledgementTimeout: undefined;
  /** Starts a process that is killed when the test ends. */
  startService: (definition: ServiceDefinition) => Promise<Service>;
}

export const test = base.extend<AlertFixtures>({
  stackOptions: [{ hasPrivateRedis: true }, { scope: 'worker' }],

  longAcknowledgementTimeout: [
    async ({ organisation, stack }, use) => {
      await stack.runQuery(
        'UPDATE accounts_organisation SET acknowledgement_timeout_seconds = %s WHERE id = %s',
        [MAX_ACKNOWLEDGEMENT_TIMEOUT_S, organisation.id],
      );
      await use(undefined);
    },
    { auto: true },
  ],

  startService: async ({ stack }, use) => {
    const services: Service[] = [];
    await use(async (definition) => {
      const service = new Service(definition, {
        onOutput: (name, line) => stack.logLines.push(`${name} | ${line}`),
      });
      services.push(service);
      await service.start();
      return service;
    });
    await Promise.all(services.map((service) => service.kill()));
  },

  createSecondWebClient: async ({ organisation, stack, startService }, use) => {
    const ports = { ...stack.settings.ports, api: await findFreePort() };
    await startService({
      ...defineWeb({ ...stack.settings, ports }),
      name: 'second web',
    });
    await use(async (user) => {
      const { accessToken } = await organisation.issueTokens(user);
      return new ApiClient(getOrigin(ports.api), accessToken);
    });
  },
});

export { expect };
