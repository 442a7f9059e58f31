import { expect, type Locator } from '@playwright/test';

import { reopenApp } from '../alerts/support/phoneActions';
import { openAlertChoice } from '../support/alertActions';
import type { Phone } from '../support/Phone';
import type { TrafficRecorder } from './TrafficRecorder';

const NOTE_ROW_SELECTOR = '[aria-label^="Status note"]';
export const EMERGENCY_BANNER_SELECTOR = '[aria-label*="Emergency at "]';

export interface Observation {
  /** What the stand-ins recorded during this observation and since the previous one. */
  device: object;
  /** The accessibility tree of each screen, by the drawer entry that opens it. */
  screens: Record<string, string>;
}

/** Removes the two permitted differences from every accessibility tree. */
export async function hideAllowedDifferences({ page }: Phone): Promise<void> {
  await page.addStyleTag({
    content: `${NOTE_ROW_SELECTOR}, ${EMERGENCY_BANNER_SELECTOR} { display: none !important; }`,
  });
}

/** Skips Playwright's wait for the drawer's animation, which would dominate the run. */
function pressButton(button: Locator): Promise<void> {
  return button.dispatchEvent('click');
}

async function openDrawer(phone: Phone): Promise<Locator> {
  await pressButton(phone.getButton('Open menu'));
  return phone.page
    .locator('div', { has: phone.getButton('Sign out') })
    .filter({ has: phone.getButton('My activity') })
    .last();
}

/** Returns the accessibility tree once no request is pending and two readings agree. */
async function readSettledScreen(
  { page }: Phone,
  traffic: TrafficRecorder,
): Promise<string> {
  let previousTree = '';
  await expect
    .poll(
      async () => {
        const wasIdle = traffic.isIdle;
        const tree = await page.locator('#root').ariaSnapshot();
        const isSettled =
          wasIdle &&
          traffic.isIdle &&
          tree === previousTree &&
          !tree.includes('progressbar "Loading"');
        previousTree = tree;
        return isSettled;
      },
      { intervals: [50] },
    )
    .toBe(true);
  return previousTree;
}

async function leaveScreen(phone: Phone): Promise<void> {
  const dialog = phone.page.getByRole('alertdialog');
  if (await dialog.isVisible()) {
    await pressButton(dialog.getByRole('button', { name: 'Cancel' }));
    await pressButton(phone.getButton('Home'));
  } else if (await phone.getButton('Back').isVisible()) {
    await pressButton(phone.getButton('Back'));
  }
}

/** Makes `choice` on the SOS sheet, then opens everything that the drawer offers. */
export async function observePhone(
  phone: Phone,
  traffic: TrafficRecorder,
  choice: 'Cancel' | 'Duress',
): Promise<Observation> {
  const screens: Observation['screens'] = {};
  await reopenApp(phone);
  await openAlertChoice(phone);
  await pressButton(phone.getButton(choice));
  screens['After the SOS sheet'] = await readSettledScreen(phone, traffic);

  const drawer = await openDrawer(phone);
  screens.Drawer = await readSettledScreen(phone, traffic);
  const labels = await drawer
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel ?? ''));
  expect(labels).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^Sync status/),
      'Alerts',
      'Sign out',
    ]),
  );
  for (const [index, label] of labels.entries()) {
    if (index > 0) {
      await openDrawer(phone);
    }
    await pressButton(drawer.getByRole('button', { exact: true, name: label }));
    screens[label] = await readSettledScreen(phone, traffic);
    await leaveScreen(phone);
  }

  const device = await phone.evaluateDevice(
    ({ backgroundService, haptics, links, location, notifier, prompts }) => ({
      backgroundService: { ...backgroundService },
      dialledNumbers: links.dialledNumbers.splice(0),
      haptics: haptics.history.splice(0),
      isWatchingLocation: location.isWatching,
      notifications: notifier.history.splice(0),
      prompts: prompts.splice(0),
    }),
  );
  return { device, screens };
}
