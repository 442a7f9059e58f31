import { screen } from '@testing-library/react-native';

import type { Role } from '@/data/services/accounts';

import { SITE_NAME } from '../../factories/sites';
import { raiseAlert } from '../../support/actions';
import { advanceTime, START_TIME } from '../../support/clock';
import {
  pressControl,
  pressDrawerItem,
  renderApp,
} from '../../support/renderApp';
import { chooseAlertType, tapTitle } from '../../support/sosGestures';

const ROLES: Role[] = ['staff', 'officer', 'supervisor', 'admin'];
const REVEALING_WORDS = /alert|duress|panic|safe/i;

/** Every text and accessibility label in the tree, covered screens included. */
function getScreenContent() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ children, props }) => [
      props.accessibilityLabel,
      ...children.filter((child) => typeof child === 'string'),
    ])
    .filter(Boolean);
}

/** Everything that an onlooker could notice after `choice` on the SOS sheet. */
async function observePhone(
  role: Role,
  isOffline: boolean,
  choice: 'Cancel' | 'Duress',
) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const app = await renderApp({ role });
  await app.setOffline(isOffline);
  await chooseAlertType(choice);
  const contents = [getScreenContent()];
  await advanceTime(6_000);
  await pressDrawerItem('Sign out');
  contents.push(getScreenContent());
  await pressControl('Cancel');
  for (const name of ['Alerts', 'Settings', 'Outbox'] as const) {
    await app.navigate(name);
    contents.push(getScreenContent());
  }
  screen.unmount();
  const { haptics, notifier, prompts } = app.device;
  return {
    contents,
    haptics: haptics.history,
    notifications: notifier.history,
    prompts,
  };
}

describe.each([false, true])('with isOffline %s', (isOffline) => {
  test.each(ROLES)('Duress looks exactly like Cancel for %s', async (role) => {
    const afterDuress = await observePhone(role, isOffline, 'Duress');

    expect(afterDuress).toEqual(await observePhone(role, isOffline, 'Cancel'));
  });
});

test('the covert gesture changes nothing on screen and does not vibrate', async () => {
  const { device } = await renderApp();
  const content = getScreenContent();

  await tapTitle(SITE_NAME, 5);

  expect(getScreenContent()).toEqual(content);
  expect(device.haptics.history).toEqual([]);
});

test('a refused duress changes nothing on screen', async () => {
  const app = await renderApp();
  const content = getScreenContent();
  app.api.refuseAll('POST /alerts', 400);

  await raiseAlert(app, 'duress');

  expect(getScreenContent()).toEqual(content);
});

describe('the status note', () => {
  async function openStatusNote() {
    const app = await renderApp();
    const alertId = await raiseAlert(app, 'duress');
    await app.navigate('Activity');
    await pressControl(/Status note/);
    return { alertId, app };
  }

  test('has no revealing word', async () => {
    await openStatusNote();

    expect(
      screen.getByRole('heading', { name: 'Status note' }),
    ).toBeOnTheScreen();
    expect(screen.queryAllByText(REVEALING_WORDS)).toEqual([]);
  });

  test('sends Mark Safe on "Mark as done"', async () => {
    const { alertId, app } = await openStatusNote();

    await pressControl('Mark as done');

    expect(app.api.getRequests('POST /alerts/{id}/mark-safe')).toMatchObject([
      { params: { id: alertId } },
    ]);
  });

  test('reads "Seen" once it is acknowledged', async () => {
    const { alertId, app } = await openStatusNote();

    app.api.records.activity = [
      {
        at: new Date().toISOString(),
        detail: '',
        id: alertId,
        kind: 'note',
        noteState: 'seen',
        title: 'Status note',
      },
    ];
    await advanceTime(5_100);

    expect(screen.getByText('Seen')).toBeOnTheScreen();
  });

  test('says so when the list no longer holds it', async () => {
    const app = await renderApp();

    await app.navigate('StatusNote', { noteId: 'note-1' });

    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });

  test('is listed while offline', async () => {
    const app = await renderApp();
    await app.setOffline(true);
    await raiseAlert(app, 'duress');

    await app.navigate('Activity');

    expect(screen.getByText('Status note')).toBeOnTheScreen();
  });
});
