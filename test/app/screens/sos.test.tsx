import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createUser } from '../../factories/accounts';
import { createAlert, createNewAlertEvent } from '../../factories/alerts';
import { SITE_NAME } from '../../factories/sites';
import { advanceTime, flushUpdates } from '../../support/clock';
import { mountApp, pressControl, renderApp } from '../../support/renderApp';
import {
  chooseAlertType,
  getSosButton,
  tapTitle,
} from '../../support/sosGestures';
import { type TestPhone } from '../../support/startRuntime';

function getRaisedTypes({ api }: TestPhone) {
  return api.getBodies('POST /alerts').map(({ type }) => type);
}

/** Each second needs its own render, which starts the next timer. */
async function advanceSeconds(secondCount: number) {
  for (let index = 0; index < secondCount; index += 1) {
    await advanceTime(1_000);
  }
}

describe('the countdown', () => {
  test('sends a panic after 3 s', async () => {
    const app = await renderApp();
    await pressControl('SOS');

    await advanceSeconds(2);
    expect(getRaisedTypes(app)).toEqual([]);

    await advanceSeconds(1);
    expect(getRaisedTypes(app)).toEqual(['panic']);
  });

  test('vibrates each second', async () => {
    const { device } = await renderApp();
    await pressControl('SOS');

    await advanceSeconds(2);

    expect(device.haptics.history).toEqual(['impact', 'impact', 'impact']);
  });

  test('sends nothing after Cancel', async () => {
    const app = await renderApp();
    await pressControl('SOS');

    await pressControl('Cancel');
    await advanceSeconds(4);

    expect(getRaisedTypes(app)).toEqual([]);
  });

  test('sends nothing after the Android back button', async () => {
    const app = await renderApp();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('SOS');
    const handleBackPress = addEventListener.mock
      .lastCall?.[1] as () => boolean;

    await flushUpdates(handleBackPress);
    await advanceSeconds(4);

    expect(getRaisedTypes(app)).toEqual([]);
  });

  test('sends at once on Send now', async () => {
    const app = await renderApp();
    await pressControl('SOS');

    await pressControl('Send now');

    expect(getRaisedTypes(app)).toEqual(['panic']);
  });

  test('sends at once when the phone is locked', async () => {
    const app = await renderApp();
    await pressControl('SOS');

    await flushUpdates(() => app.device.lifecycle.setForeground(false));

    expect(getRaisedTypes(app)).toEqual(['panic']);
  });

  test('is not interrupted by an incoming alert', async () => {
    const app = await renderApp();
    await pressControl('SOS');

    await app.emitEvent(createNewAlertEvent());
    await advanceSeconds(3);

    expect(getRaisedTypes(app)).toEqual(['panic']);
  });

  test('still sends when the session expires during it', async () => {
    const app = await renderApp();
    await pressControl('SOS');

    app.api.refuseAll('POST /auth/refresh', 401);
    await flushUpdates(() => app.socketServer.closeConnection(4401));
    await advanceSeconds(3);

    expect(getRaisedTypes(app)).toEqual(['panic']);
  });

  test("still sends when the user's role changes during it", async () => {
    const app = await renderApp();
    await pressControl('SOS');

    app.api.records.me = { ...app.user, role: 'supervisor' };
    await app.emitEvent({ type: 'account:update' });
    await advanceSeconds(3);

    expect(getRaisedTypes(app)).toEqual(['panic']);
  });
});

test("a tap during the user's own panic opens it", async () => {
  const user = createUser();
  await renderApp({
    records: { alerts: [createAlert({ raisedBy: user.id })] },
    user,
  });

  await pressControl('SOS');

  expect(screen.getByRole('heading', { name: 'Your alert' })).toBeOnTheScreen();
});

test.each([
  ['Panic', ['panic']],
  ['Duress', ['duress']],
  ['Cancel', []],
] as const)('%s on the sheet sends %j', async (choice, expected) => {
  const app = await renderApp();

  await chooseAlertType(choice);

  expect(getRaisedTypes(app)).toEqual(expected);
});

test.each(['panic', 'duress'])(
  "the screen reader's %s action sends at once",
  async (actionName) => {
    const app = await renderApp();

    fireEvent(getSosButton(), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await flushUpdates();

    expect(getRaisedTypes(app)).toEqual([actionName]);
  },
);

describe('taps on the header title', () => {
  test('five within 3 s send a duress', async () => {
    const app = await renderApp();

    await tapTitle(SITE_NAME, 5);

    expect(getRaisedTypes(app)).toEqual(['duress']);
  });

  test('five over more than 3 s send nothing', async () => {
    const app = await renderApp();

    await tapTitle(SITE_NAME, 4);
    await advanceTime(3_000);
    await tapTitle(SITE_NAME, 1);

    expect(getRaisedTypes(app)).toEqual([]);
  });
});

describe("the raiser's screen", () => {
  test('says that an offline panic is not sent, and offers the emergency number', async () => {
    const phone = await renderApp();
    await phone.setOffline(true);
    screen.unmount();
    const { device } = await mountApp(await phone.restart());

    await chooseAlertType('Panic');
    await pressControl(/Call 112/);

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
    expect(screen.getByText(/Retrying in \d s/)).toBeOnTheScreen();
    expect(device.links.dialledNumbers).toEqual(['112']);
  });

  test.each([
    [{ recipientCount: 0 }, 'Nobody was reached'],
    [{ deliveredCount: 0 }, /has not reached a responder yet/],
    [{ deliveredCount: 1 }, 'Waiting for a response'],
    [
      {
        acks: [
          {
            at: '2026-03-10T09:00:00Z',
            userId: 'officer-2',
            userName: 'Ngozi Eze',
          },
        ],
      },
      'Help is on the way',
    ],
  ])('with %j reads %s', async (overrides, expected) => {
    const alert = createAlert(overrides);
    const app = await renderApp({ records: { alerts: [alert] } });

    await app.navigate('OwnAlert', { alertId: alert.id });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('sends Mark Safe only after confirmation', async () => {
    const { api } = await renderApp();
    await chooseAlertType('Panic');

    await pressControl("I'm safe");
    expect(api.getRequests('POST /alerts/{id}/mark-safe')).toEqual([]);

    await pressControl("Yes, I'm safe");
    expect(api.getRequests('POST /alerts/{id}/mark-safe')).toHaveLength(1);
  });
});
