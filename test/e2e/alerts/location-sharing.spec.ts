import type { Locator } from '@playwright/test';

import { selectMenuItem } from '../support/accountActions';
import type { SignedInPhone } from '../support/fixtures';
import type { Stack } from '../support/Stack';
import { expect, test } from './support/fixtures';

let officer: SignedInPhone;

function getSwitch(name: string): Locator {
  return officer.page.getByRole('switch', { name });
}

function getLivePositions(stack: Stack): Promise<unknown[]> {
  return stack.runQuery('SELECT lat, lng FROM shifts_liveposition');
}

async function expectWatcherStopped(): Promise<void> {
  await expect
    .poll(() =>
      officer.evaluateDevice(
        ({ backgroundService, location }) =>
          location.isWatching || backgroundService.isSharingLocation,
      ),
    )
    .toBe(false);
}

async function expectSharingStopped(stack: Stack): Promise<void> {
  await expectWatcherStopped();
  await expect.poll(() => getLivePositions(stack)).toEqual([]);
}

test.beforeEach(async ({ openPhone, stack }) => {
  officer = await openPhone('officer', { isOnShift: true });
  await getSwitch('Share my location').click();
  await expect
    .poll(() => getLivePositions(stack))
    .toEqual([{ lat: 6.4433, lng: 3.3745 }]);
});

test('opting out stops sharing', async ({ stack }) => {
  await getSwitch('Share my location').click();

  await expectSharingStopped(stack);
});

test('opting out offline stops the watcher at once, and tells the server on reconnect', async ({
  stack,
}) => {
  await officer.setAirplaneMode(true);

  await getSwitch('Share my location').click();
  await expectWatcherStopped();
  await officer.setAirplaneMode(false);

  await expectSharingStopped(stack);
});

test('ending the shift stops sharing', async ({ stack }) => {
  await getSwitch('On shift').click();

  await expectSharingStopped(stack);
});

test('signing out stops sharing', async ({ stack }) => {
  await selectMenuItem(officer, 'Sign out');
  await officer.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expectSharingStopped(stack);
});
