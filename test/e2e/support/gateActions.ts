import type { Phone } from './Phone';

export function openGateTab({ page }: Phone): Promise<void> {
  return page.getByRole('tab', { name: 'Gate' }).click();
}

/** Points the camera at a plate that reads `plateText`, and scans it. */
export async function scanPlate(
  phone: Phone,
  plateText: string,
): Promise<void> {
  await phone.evaluateDevice((device, text) => {
    device.camera.plateText = text;
  }, plateText);
  await phone.getButton('Scan plate').click();
}
