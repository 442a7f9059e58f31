import { expect, type Locator } from '@playwright/test';

import type { TestUser } from './Organisation';
import type { Phone } from './Phone';
import type { Stack } from './Stack';

const METRES_PER_DEGREE = 111_195;

export interface DueRun {
  codes: Record<
    'Cold store' | 'Fuel depot' | 'Main gate' | 'North fence',
    string
  >;
  id: string;
  /** The code of a checkpoint at the same site that is not on the run. */
  otherCode: string;
}

export function createDueRun(stack: Stack, officer: TestUser): Promise<DueRun> {
  return stack.arrange('patrols.create_due_run', { officer_id: officer.id });
}

export function getCheckpointRow(phone: Phone, label: string): Locator {
  return phone.page.getByRole('listitem').filter({ hasText: label });
}

export async function movePhoneNorth(
  phone: Phone,
  origin: { lat: number; lng: number },
  distanceM: number,
): Promise<void> {
  await phone.evaluateDevice(
    (device, position) => device.location.setPosition(position),
    { lat: origin.lat + distanceM / METRES_PER_DEGREE, lng: origin.lng },
  );
}

export async function scanCode(phone: Phone, code: string): Promise<void> {
  await expect
    .poll(() => phone.evaluateDevice((device) => device.camera.isActive))
    .toBe(true);
  await phone.evaluateDevice(
    (device, value) => device.camera.scanCode(value),
    code,
  );
}

export async function typeCode(phone: Phone, code: string): Promise<void> {
  await phone.getButton('Type the code').click();
  await phone.page.getByRole('textbox', { name: 'Checkpoint code' }).fill(code);
  await phone.getButton('Submit code').click();
}
