import { selectMenuItem } from '../e2e/support/accountActions';
import { openGateTab, scanPlate } from '../e2e/support/gateActions';
import { expect, test } from './support/fixtures';

const GATE_READS = /\/(vehicles|gate-events)(\/on-site)?(\?|$)/;

test('logging a vehicle', async ({ capture, openPhone, stack }) => {
  await stack.seedFeature('gate');
  const phone = await openPhone('officer');
  await openGateTab(phone);
  await capture(phone, '01-camera');
  await scanPlate(phone, 'KJA-48O XA');
  await phone.page
    .getByLabel('Note')
    .fill('Diesel delivery, two people in the cab');
  await capture(phone, '02-doubtful');

  await phone.getButton('Retake').click();
  await scanPlate(phone, 'LND-204 GH');
  await phone.page.getByRole('radio', { name: 'Entry' }).click();
  await capture(phone, '03-already-inside');
  await phone.page.getByRole('radio', { name: 'Exit' }).click();
  await phone.setAirplaneMode(true);
  await phone.getButton('Save exit').click();
  await expect(phone.getText('Not sent yet')).toBeVisible();
  await capture(phone, '04-history-offline');

  await phone.setAirplaneMode(false);
  await expect(phone.getButton('Photo, Uploaded')).toHaveCount(5);
  await capture(phone, '05-history');

  await phone.getButton('Next vehicle').click();
  await phone.evaluateDevice((device) => {
    device.camera.lines = [];
  });
  await phone.getButton('Scan plate').click();
  await capture(phone, '06-unread');

  await phone.getButton('Retake').click();
  await phone.evaluateDevice((device) => {
    device.camera.lines = null;
  });
  await scanPlate(phone, 'GGE-651 BC');
  await phone.getButton('Use GGE551BC').scrollIntoViewIfNeeded();
  await capture(phone, '13-misread');
  await phone.page.getByLabel('Plate number').fill('62');
  await phone.getButton('Use SMK062JE').click();
  await expect(phone.getButton('Save exit')).toBeVisible();
});

test('typing a plate', async ({ capture, openPhone }) => {
  const phone = await openPhone('supervisor', {
    configureDevice: (device) => {
      device.permissions.camera = 'blocked';
    },
  });
  await selectMenuItem(phone, 'Gate');
  await phone.page.getByLabel('Plate number').fill('AB/12');
  await phone.getButton('Save entry').click();
  await capture(phone, '07-denied-invalid');
  await phone.getButton('Search vehicles').click();
  await expect(phone.getText('No vehicles on site')).toBeVisible();
  await capture(phone, '08-empty');
});

test('finding a vehicle', async ({ capture, openPhone, stack }) => {
  await stack.seedFeature('gate');
  const phone = await openPhone('officer');
  await selectMenuItem(phone, 'Vehicles');
  await expect(phone.getText('LND204GH')).toBeVisible();
  await capture(phone, '09-on-site');
  await phone.getButton(/^LND204GH/).click();
  await phone.getButton('Log exit').waitFor();
  await capture(phone, '14-history-inside');
  await phone.getButton('Log exit').click();
  await capture(phone, '15-log-exit');
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();
  await phone.page.getByRole('searchbox').fill('1');
  await expect(phone.getText('APP118YT')).toBeVisible();
  await capture(phone, '10-search');

  let releaseReads = (): void => {};
  const release = new Promise<void>((resolve) => (releaseReads = resolve));
  await phone.page.route(GATE_READS, async (route) => {
    await release;
    await route.abort();
  });
  await phone.getButton(/^APP118YT/).click();
  await capture(phone, '11-history-loading');
  releaseReads();
  await expect(phone.getButton(/Retry|Try again/)).toBeVisible();
  await capture(phone, '12-history-error');
});

test('a failed camera and a refused entry', async ({ capture, openPhone }) => {
  const phone = await openPhone('officer', {
    configureDevice: (device) => {
      device.camera.failure = 'start';
    },
  });
  await openGateTab(phone);
  await phone.getText("The camera isn't working").waitFor();
  await capture(phone, '16-camera-failed');

  await phone.page.route(/\/gate-events$/, (route) =>
    route.continue({ postData: '{}' }),
  );
  await phone.page.getByLabel('Plate number').fill(' wm-80 mw 2026 ');
  await phone.page.getByLabel('Note').fill('شاحنة ديزل، شخصان في المقصورة 🚚');
  await phone.getButton('Save entry').click();
  await phone.getText('Not accepted').waitFor();
  await capture(phone, '17-history-refused');

  await phone.getButton('Next vehicle').click();
  await phone.setAirplaneMode(true);
  await phone.getButton('Search vehicles').click();
  await phone.getText('WM80MW2026').waitFor();
  await capture(phone, '18-vehicles-offline');
});
