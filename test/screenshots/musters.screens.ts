import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Route } from '@playwright/test';

import type { Schemas } from '@/data/types';

import { selectMenuItem } from '../e2e/support/accountActions';
import { expect, test } from './support/fixtures';

const BANNER = /^Muster at Harbour Terminal/;
const CHECK_IN = "I'm at the assembly point";

test('running a muster', async ({
  capture,
  openPhone,
  organisation,
  stack,
}) => {
  const phone = await openPhone('supervisor');
  await selectMenuItem(phone, 'Muster');
  await phone.getHeading('No musters').waitFor();
  await capture(phone, '01-empty');
  await stack.arrange('musters.create_checked_in_visitor', {
    host_id: organisation.getUser('staff').id,
    name: 'Oluwadamilola Coker-Williams',
  });
  await stack.seedFeature('musters');
  await phone.getButton('Start a muster').click();
  await capture(phone, '02-start');
  await phone.getButton('Start muster').click();
  await phone.getButton('Call Amaka Obi').waitFor();

  const { siteId } = phone.user;
  for (const key of ['officer', 'admin', 'headOfficeStaff'] as const) {
    const api = await organisation.createApiClient(key);
    await api.post('/musters/check-in', { at: new Date(), siteId });
  }
  await organisation.startShift('secondOfficer');
  const raiser = await organisation.createApiClient('thirdStaff');
  const alertId = randomUUID();
  await raiser.post('/alerts', { id: alertId, type: 'duress' });
  await phone.api.post(`/alerts/${alertId}/acknowledge`);
  await expect(phone.getButton('Call Amaka Obi')).toBeHidden();
  await capture(phone, '03-missing');

  await phone.page.getByRole('searchbox').fill('coker');
  await expect(phone.getButton(/^Mark .* present/)).toHaveCount(1);
  await phone.getButton(/^Mark .* present/).click();
  await capture(phone, '04-mark');
  await phone.getButton('Mark present').click();
  await phone.getButton('Search the present list').waitFor();
  await capture(phone, '05-no-match');
  await phone.getButton('Search the present list').click();
  await phone.getButton('Clear search').click();
  await phone.getButton("I'm here").click();
  await phone.getText('Amaka Obi').waitFor();
  await capture(phone, '06-present');

  await phone.getButton('Back').click();
  await capture(phone, '07-list');
  await phone.getButton(BANNER).click();
  await phone.getButton('Call Musa Danjuma').waitFor();
  await phone.setAirplaneMode(true);
  await phone.getButton('Mark Musa Danjuma present').click();
  await phone.getButton('Mark present').click();
  await phone.getText('Not sent yet').waitFor();
  await capture(phone, '08-offline');
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Musa Danjuma')).toBeHidden();
  await phone.getButton('Close muster').click();
  await capture(phone, '09-close');
  await phone.getButton('Close anyway').click();
  await phone.getText('Closed').waitFor();
  await capture(phone, '10-closed');

  await phone.api.post(`/alerts/${alertId}/escalate`, {
    instruction: 'lock_down',
  });
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getButton(/Femi Ade/).click();
  await phone.getButton(/^Start a muster/).click();
  await capture(phone, '11-from-alert');
});

test('checking in', async ({ capture, openPhone, organisation }) => {
  const supervisor = await organisation.createApiClient('supervisor');
  const phone = await openPhone('staff');
  await selectMenuItem(phone, 'Muster');
  await phone.getHeading('No musters').waitFor();
  await phone.setAirplaneMode(true);
  await phone.getButton(CHECK_IN).waitFor();
  await capture(phone, '12-offline-unaware');
  await phone.setAirplaneMode(false);
  await phone.getButton('Back').click();

  await supervisor.post('/musters', { siteId: phone.user.siteId });
  await phone.getButton(BANNER).waitFor();
  await capture(phone, '13-banner');
  await phone.getButton(BANNER).click();
  await phone.getButton('Type the code').waitFor();
  await capture(phone, '14-check-in');
  await phone.evaluateDevice(({ camera }) => camera.scanCode('ZZZZZ99999'));
  await capture(phone, '15-wrong-code');

  await phone.evaluateDevice(({ permissions }) => {
    permissions.camera = 'blocked';
  });
  await phone.getButton('Back').click();
  await phone.getButton(BANNER).click();
  await capture(phone, '16-camera-denied');
  await phone.setAirplaneMode(true);
  await phone.getButton(CHECK_IN).click();
  await phone.getHeading('Not sent yet').waitFor();
  await capture(phone, '17-not-sent');
  await phone.setAirplaneMode(false);
  await phone.getHeading("You're checked in").waitFor();
  await capture(phone, '18-checked-in');
  await phone.getButton('Back').click();
  await selectMenuItem(phone, 'Muster');
  await capture(phone, '19-staff-list');
});

test('a muster that closes before the check-in', async ({
  capture,
  openPhone,
  organisation,
}) => {
  const supervisor = await organisation.createApiClient('supervisor');
  const phone = await openPhone('staff');
  const { id } = await supervisor.post<{ id: string }>('/musters', {
    siteId: phone.user.siteId,
  });
  await phone.getButton(BANNER).click();
  await supervisor.post(`/musters/${id}/close`);
  await phone.getHeading('This muster has closed').waitFor();
  await capture(phone, '20-not-checked-in');
});

test('loading, errors and a complete roll', async ({ capture, openPhone }) => {
  const phone = await openPhone('supervisor');
  const failure = new EventEmitter();
  const failLater = async (route: Route) => {
    await once(failure, 'fail');
    await route.abort();
  };
  await phone.page.route(/\/musters(\?.*)?$/, failLater);
  await selectMenuItem(phone, 'Muster');
  await capture(phone, '21-loading');
  failure.emit('fail');
  await phone.getButton('Retry').waitFor();
  await capture(phone, '22-error');

  await phone.getButton('Start a muster').click();
  await phone.getButton('Start muster').click();
  await capture(phone, '23-starting');
  failure.emit('fail');
  await phone.getText("The muster hasn't started").waitFor();
  await capture(phone, '24-start-failed');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.page.route(/\/roll\?/, failLater);
  await phone.getButton('Start muster').click();
  await phone.getButton('Close muster').waitFor();
  await capture(phone, '25-roll-loading');
  failure.emit('fail');
  await phone.getButton('Retry').scrollIntoViewIfNeeded();
  await capture(phone, '26-roll-error');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  const open = await phone.api.get<Schemas['OpenMusters']>('/musters/open');
  const rollPath = `/musters/${open.results[0]?.id}/roll`;
  const roll = await phone.api.get<Schemas['PaginatedRollEntryList']>(rollPath);
  for (const { id } of roll.results) {
    await phone.api.post(`${rollPath}/${id}/mark-present`, { at: new Date() });
  }
  await phone.getHeading('Everyone is accounted for').waitFor();
  await capture(phone, '27-all-present');
});
