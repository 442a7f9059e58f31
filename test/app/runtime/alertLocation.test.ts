import { createShift } from '../../factories/sites';
import { raiseAlert, signOut } from '../../support/actions';
import { advanceTime } from '../../support/clock';
import { startRuntime } from '../../support/startRuntime';

async function startWithCachedFix(ageMs: number) {
  const phone = await startRuntime({
    records: { shift: createShift({ shareLocation: true }) },
  });
  const locatedAt = new Date().toISOString();
  phone.device.location.setPosition({ accuracyM: 8, lat: 6.5, lng: 3.4 });
  phone.device.location.fixOutcome = 'failure';
  await advanceTime(ageMs);
  return { locatedAt, phone };
}

test('a fix under 2 minutes old goes with the alert', async () => {
  const { locatedAt, phone } = await startWithCachedFix(119_000);

  await raiseAlert(phone, 'panic');

  expect(phone.api.getBodies('POST /alerts')).toMatchObject([
    { accuracyM: 8, lat: 6.5, lng: 3.4, locatedAt },
  ]);
});

test('a fix of 2 minutes is omitted', async () => {
  const { phone } = await startWithCachedFix(120_000);

  await raiseAlert(phone, 'panic');

  expect(phone.api.getBodies('POST /alerts')[0]).not.toHaveProperty('lat');
});

test('one fresh fix follows the alert', async () => {
  const phone = await startRuntime();
  phone.device.location.setPosition({ lat: 6.5, lng: 3.4 });

  const id = await raiseAlert(phone, 'duress');

  expect(phone.api.getRequests('POST /alerts/{id}/location')).toMatchObject([
    {
      body: { lat: 6.5, lng: 3.4 },
      params: { id },
      token: phone.credentials.alertToken,
    },
  ]);
});

test('a fix that never comes does not delay the alert', async () => {
  const phone = await startRuntime();
  phone.device.location.fixOutcome = 'pending';

  await raiseAlert(phone, 'panic');

  expect(phone.api.getRequests('POST /alerts')).toHaveLength(1);
});

test('without permission the alert goes with no prompt', async () => {
  const phone = await startRuntime();
  phone.device.location.permission = 'denied';

  await raiseAlert(phone, 'duress');

  expect(phone.api.getRequests('POST /alerts')).toHaveLength(1);
  expect(phone.device.prompts).toEqual([]);
});

describe('a fix that arrives after sign-out', () => {
  async function startWithSlowFix() {
    const phone = await startRuntime();
    const fix = await phone.device.location.getCurrentFix();
    jest
      .spyOn(phone.device.location, 'getCurrentFix')
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(() => resolve(fix), 2_000)),
      );
    return phone;
  }

  test('follows an alert that is still unsent', async () => {
    const phone = await startWithSlowFix();
    phone.api.refuseNext('POST /alerts', 503);
    await raiseAlert(phone, 'duress');
    await signOut(phone);

    await advanceTime(5_000);

    expect(phone.api.getRequests('POST /alerts/{id}/location')).toHaveLength(1);
  });

  test('is dropped once the alert token is revoked', async () => {
    const phone = await startWithSlowFix();
    await raiseAlert(phone, 'duress');
    await signOut(phone);

    await advanceTime(5_000);

    expect(phone.api.getRequests('POST /alerts/{id}/location')).toEqual([]);
    expect(phone.device.keychain.entries).toEqual({});
  });
});
