import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/data/types';

import type { SignedInPhone } from './fixtures';
import type { Phone } from './Phone';

/** Files an incident through the API, and returns its id. */
export async function postIncident(
  { api, user }: Pick<SignedInPhone, 'api' | 'user'>,
  fields: Partial<Schemas['FileIncidentRequest']> = {},
): Promise<string> {
  const id = randomUUID();
  await api.post('/incidents', {
    category: 'theft',
    description: 'A pallet of cable is missing from bay 4.',
    id,
    severity: 'medium',
    siteId: user.siteId,
    ...fields,
  });
  return id;
}

export async function openIncidentList(
  { page }: Phone,
  tabName: 'All' | 'Assigned to me' | 'Mine' = 'Mine',
): Promise<void> {
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await page.getByRole('tab', { exact: true, name: tabName }).click();
}

export async function fillReport({ page }: Phone): Promise<void> {
  await page.getByRole('radio', { name: 'Theft' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('The padlock on bay 4 was cut and two drums of cable are gone.');
}

export async function addEveryMediaKind(phone: Phone): Promise<void> {
  await phone.getButton('Take a photo').click();
  await phone.getButton('Photo 1').waitFor();
  await phone.getButton('Record a video').click();
  await phone.getButton('Video 1').waitFor();
  await phone.getButton('Record audio').click();
  await phone.getButton('Stop and save').click();
  await phone.getButton('Recording 1').waitFor();
}

export async function closeIncident(phone: Phone): Promise<void> {
  await phone.getButton('Close').click();
  await phone.getButton('Close incident').click();
}
