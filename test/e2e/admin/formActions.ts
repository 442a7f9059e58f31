import type { Phone } from '../support/Phone';

/** Types into the visible fields with these labels. */
export async function fillFields(
  { page }: Phone,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(text);
  }
}

export async function chooseOption(
  phone: Phone,
  label: string,
  name: string,
): Promise<void> {
  await phone.getButton(new RegExp(`^${label},`)).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('radio', { exact: true, name })
    .click();
}
