import { getMe, updateMe } from '@intercity/core/contract/identity/accounts';
import { expect, test } from './support/fixtures';

test('a lost phone is signed out, support moves its account, and the news is in the new phone’s language', async ({
  demo,
  open,
}) => {
  const lost = await demo.account();
  const { page, t } = await open({ as: lost.user.phone, path: '/traveller/phones' });
  await page.getByRole('button', { name: t('profile.phones.unnamed') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('profile.phones.signOut') })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await lost.api.attempt(getMe)).code).toBe('unauthenticated');

  const newPhone = demo.freshPhone();
  const { page: desk } = await open({ as: '40000001', path: '/support/new-number' });
  await desk.getByRole('textbox').first().fill(lost.user.phone);
  await desk.getByRole('textbox').last().fill(newPhone);
  await desk.getByRole('button', { name: t('common.continue') }).click();
  await desk
    .getByRole('dialog')
    .getByRole('button', { name: t('profile.move.confirm') })
    .click();
  await expect(desk.getByRole('dialog')).toBeHidden();

  const moved = await open({ as: newPhone, language: 'ar', path: '/traveller' });
  expect(moved.user.id).toBe(lost.user.id);
  const bell = moved.page.getByRole('button', { name: moved.t('profile.inbox.bell', { unread: 1 }) });
  await expect(bell).toBeVisible();
  await moved.api.call(updateMe, { body: { language: 'en' } });
  await bell.click();
  await expect(moved.page.getByText('رقم جديد')).toBeVisible();
});
