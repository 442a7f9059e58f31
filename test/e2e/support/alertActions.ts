import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';

import type { Schemas } from '@/data/types';

import type { ApiClient } from './ApiClient';
import type { Phone } from './Phone';

export function getIncomingAlert({ page }: Phone): Locator {
  return page.getByRole('alertdialog', { name: 'Incoming alert' });
}

export function getEmergencyNotice({ page }: Phone): Locator {
  return page.getByRole('alertdialog', { name: 'Site emergency' });
}

export async function listActiveAlerts(
  api: ApiClient,
): Promise<Schemas['Alert'][]> {
  const { results } = await api.get<Schemas['PaginatedAlertList']>(
    '/alerts?state=active',
  );
  return results;
}

export async function openAlertChoice(phone: Phone): Promise<void> {
  await phone.getButton('SOS').hover();
  await phone.page.mouse.down();
  await phone.getButton('Panic').waitFor();
  await phone.page.mouse.up();
}

/** Raises an alert through the API, and returns its id. */
export async function postAlert(
  api: ApiClient,
  type: Schemas['AlertType'],
): Promise<string> {
  const id = randomUUID();
  await api.post('/alerts', { id, type });
  return id;
}

/** Raises an alert with a long press on the SOS button. */
export async function raiseAlert(
  phone: Phone,
  choice: 'Duress' | 'Panic',
): Promise<void> {
  await openAlertChoice(phone);
  await phone.getButton(choice).click();
}
