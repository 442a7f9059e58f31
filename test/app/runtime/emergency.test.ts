import type { Emergency } from '@/data/services/alerts';
import {
  selectClearedEmergency,
  selectEmergency,
  selectIsEmergencyNoticeOpen,
} from '@/store/slices/emergency';

import { createEmergency } from '../../factories/alerts';
import { SITE_ID } from '../../factories/sites';
import { signOut } from '../../support/actions';
import { startRuntime, type TestPhone } from '../../support/startRuntime';

function pushEmergency(
  phone: TestPhone,
  emergency: Emergency | null,
  siteId = SITE_ID,
) {
  return phone.emitEvent({ emergency, siteId, type: 'emergency:update' });
}

test('an emergency notifies once, however often it is sent', async () => {
  const phone = await startRuntime();
  const emergency = createEmergency();

  await pushEmergency(phone, emergency);
  await pushEmergency(phone, emergency);

  expect(phone.device.notifier.history).toMatchObject([
    { kind: 'emergency', title: 'Evacuate: Harbour Terminal' },
  ]);
});

test('a phone that was offline gets the notice on reconnect', async () => {
  const phone = await startRuntime();
  await phone.setOffline(true);
  phone.api.records.emergency = createEmergency();

  await phone.setOffline(false);

  expect(selectIsEmergencyNoticeOpen(phone.store.getState())).toBe(true);
});

test('the all-clear replaces the notification', async () => {
  const phone = await startRuntime({
    records: { emergency: createEmergency() },
  });

  await pushEmergency(phone, null);

  expect(phone.device.notifier.displayed).toMatchObject([
    { kind: 'general', title: 'All clear: Harbour Terminal' },
  ]);
});

test('a phone that was not running shows the all-clear at start', async () => {
  const emergency = createEmergency();
  const phone = await startRuntime({ records: { emergency } });

  const { store } = await phone.restart(
    ({ api }) => (api.records.emergency = null),
  );

  expect(selectEmergency(store.getState())).toBeNull();
  expect(selectClearedEmergency(store.getState())).toEqual(emergency);
});

test('an offline start keeps the banner and does not sound again', async () => {
  const emergency = createEmergency();
  const phone = await startRuntime({ records: { emergency } });
  await phone.setOffline(true);

  const { device, store } = await phone.restart();

  expect(selectEmergency(store.getState())).toEqual(emergency);
  expect(device.notifier.history).toEqual([]);
});

test('moving to another site drops the banner without an all-clear', async () => {
  const phone = await startRuntime({
    records: { emergency: createEmergency() },
  });

  await pushEmergency(phone, null, 'site-2');

  expect(selectEmergency(phone.store.getState())).toBeNull();
  expect(phone.device.notifier.displayed).toEqual([]);
});

test('signing out sends no all-clear', async () => {
  const phone = await startRuntime({
    records: { emergency: createEmergency() },
  });

  await signOut(phone);

  expect(phone.device.notifier.history).toHaveLength(1);
});

test('a silent emergency has a banner and nothing else', async () => {
  const phone = await startRuntime();
  const emergency = createEmergency({ isSilent: true });

  await pushEmergency(phone, emergency);

  expect(selectEmergency(phone.store.getState())).toEqual(emergency);
  expect(selectIsEmergencyNoticeOpen(phone.store.getState())).toBe(false);
  expect(phone.device.notifier.history).toEqual([]);
});

test('a silent emergency ends silently', async () => {
  const phone = await startRuntime({
    records: { emergency: createEmergency({ isSilent: true }) },
  });

  await pushEmergency(phone, null);

  expect(phone.device.notifier.history).toEqual([]);
});
