import { DEMO_CODE, type Visit } from './fixtures';

export async function askForCode({ page, t }: Visit, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: t('onboarding.phone.label') }).fill(phone);
  await page.getByRole('button', { name: t('onboarding.phone.submit') }).click();
}

export function typeCode({ page, t }: Visit, code = DEMO_CODE): Promise<void> {
  return page.getByRole('textbox', { name: t('onboarding.code.label') }).fill(code);
}

export async function giveName({ page, t }: Visit, name: string): Promise<void> {
  const field = page.getByRole('textbox', { name: t('onboarding.name.label') });
  await field.fill(name);
  await field.press('Enter');
  await field.waitFor({ state: 'hidden' });
}
