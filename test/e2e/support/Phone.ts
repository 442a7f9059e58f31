import { randomUUID } from 'node:crypto';
import {
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';

import type { ThemePreference } from '@/assets/theme';
import type { Credentials } from '@/data/credentials';
import type { LocalNotification } from '@/device/notifier';
import type { RootState } from '@/store/reducer';
import { hashText } from '@/utils/pkce';

import type { FakeDevice } from '../../../dev/device/createFakeDevice';
import { PhoneNetwork } from './PhoneNetwork';

const SAFE_AREA_INSETS = { bottom: 20, top: 44 };

export interface InstallOptions {
  /** Runs in the page before each app start, so it cannot use the test's variables. */
  configureDevice?: (device: FakeDevice) => void;
  credentials?: Credentials;
  /** Default true for a phone with `credentials`. */
  hasSeenGuide?: boolean;
  theme?: ThemePreference;
}

/** The contents of an installation that has signed in before. */
function createInitialStores({
  credentials,
  hasSeenGuide = true,
  theme = 'dark',
}: InstallOptions) {
  const preferences: RootState['preferences'] = {
    deviceToken: randomUUID(),
    guideReaderHashes:
      credentials && hasSeenGuide ? [hashText(credentials.user.id)] : [],
    lastOrganisation: null,
    theme,
  };
  return {
    keychain: credentials ? { credentials: JSON.stringify(credentials) } : {},
    storage: {
      'persist:root': JSON.stringify({
        _persist: JSON.stringify({ rehydrated: true, version: 1 }),
        preferences: JSON.stringify(preferences),
      }),
    },
  };
}

/** One installation of the app, in its own browser context. */
export class Phone {
  /** Uncaught errors in the app. Any entry fails the test. */
  readonly errors: Error[] = [];

  private constructor(
    readonly page: Page,
    readonly network: PhoneNetwork,
    private readonly previewUrl: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  static async install(
    context: BrowserContext,
    previewUrl: string,
    options: InstallOptions,
  ): Promise<Phone> {
    const network = await PhoneNetwork.create(context);
    const page = await context.newPage();
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await page.addInitScript(
      ([url, stores]) => {
        if (location.href === url && sessionStorage.length === 0) {
          for (const [name, entries] of Object.entries(stores)) {
            sessionStorage.setItem(name, JSON.stringify(entries));
          }
        }
      },
      [previewUrl, createInitialStores(options)] as const,
    );
    await page.addInitScript(
      `window.configureDevice = ${options.configureDevice}`,
    );
    return new Phone(page, network, previewUrl);
  }

  /** Runs `callback` in the page with the stand-ins, to read or control them. */
  async evaluateDevice<Result, Argument = undefined>(
    callback: (
      device: FakeDevice,
      argument: Argument,
    ) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const device = await this.page.evaluateHandle(() => window.device);
    return device.evaluate(
      callback as (device: FakeDevice, argument: unknown) => Result,
      argument,
    );
  }

  getButton(name: RegExp | string): Locator {
    return this.page.getByRole('button', { exact: true, name });
  }

  getHeading(name: RegExp | string): Locator {
    return this.page.getByRole('heading', { exact: true, name });
  }

  /** Every notification shown since the app started, replacements included. */
  getNotifications(): Promise<LocalNotification[]> {
    return this.evaluateDevice((device) => device.notifier.history);
  }

  /** Skips the hidden screens that the navigators keep mounted. */
  getText(text: RegExp | string): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Ends the app's process. Its storage and keychain remain. */
  async killApp(): Promise<void> {
    await this.page.goto('about:blank');
    await this.network.closeSockets();
  }

  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    await (isEnabled ? this.network.disconnect() : this.network.connect());
    await this.evaluateDevice(
      (device, isConnected) => device.connectivity.setConnected(isConnected),
      !isEnabled,
    );
  }

  async startApp(): Promise<void> {
    await this.page.goto(this.previewUrl);
    await expect
      .poll(() =>
        this.evaluateDevice((device) => device.lifecycle.isSplashVisible),
      )
      .toBe(false);
  }

  /** Waits until the server has accepted `count` sockets from this phone. */
  async waitForSocket(count = 1): Promise<void> {
    await expect
      .poll(
        () =>
          this.network.receivedEvents.filter(({ type }) => type === 'ready')
            .length,
        {
          intervals: [50],
        },
      )
      .toBeGreaterThanOrEqual(count);
  }
}
