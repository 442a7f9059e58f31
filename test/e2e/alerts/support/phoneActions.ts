import { expect, type Locator, type Request } from '@playwright/test';

import type { LocalNotification } from '@/device/notifier';

import type { Phone } from '../../support/Phone';

export interface RaiseRequest {
  createdAt: string;
  id: string;
}

export function isRaiseRequest(request: Request): boolean {
  return (
    request.method() === 'POST' && new URL(request.url()).pathname === '/alerts'
  );
}

/** Resolves to the body of the next POST /alerts, whether or not it is answered. */
export async function waitForRaise({ page }: Phone): Promise<RaiseRequest> {
  return (await page.waitForRequest(isRaiseRequest)).postDataJSON();
}

export async function getAlertNotifications(
  phone: Phone,
  alertId: string,
): Promise<LocalNotification[]> {
  return (await phone.getNotifications()).filter(({ id }) => id === alertId);
}

export function getEmergencyBanner(phone: Phone): Locator {
  return phone.getButton(/Emergency at /);
}

export function getEventTypes({ network }: Phone): string[] {
  return network.receivedEvents.map(({ type }) => type);
}

export function getOutboxKeys(phone: Phone): Promise<string[]> {
  return phone.evaluateDevice(({ keychain }) =>
    Object.keys(keychain.entries).filter((key) => key.startsWith('outbox.')),
  );
}

/** Sends the app to the background and back, which retries and refetches everything. */
export function reopenApp(phone: Phone): Promise<void> {
  return phone.evaluateDevice(({ lifecycle }) => {
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
  });
}

/** Restarts the app, so that a clock installed before this call owns every timer. */
export async function restartApp(phone: Phone): Promise<void> {
  const socketCount = getEventTypes(phone).filter(
    (type) => type === 'ready',
  ).length;
  await phone.killApp();
  await phone.startApp();
  await phone.waitForSocket(socketCount + 1);
}

export async function waitForEmptyOutbox(phone: Phone): Promise<void> {
  await expect.poll(() => getOutboxKeys(phone)).toEqual([]);
}
