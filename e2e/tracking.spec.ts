import { setTripStatus } from '@intercity/core/contract/transport/timetable';
import { townById } from '@intercity/core/rules/towns';
import { publishTrip } from '../apps/api/testing/purchases';
import { paidTicket } from './support/buying';
import { expect, test } from './support/fixtures';
import { button, text } from './support/visible';

const STAFF = '20000001';

test('acceptance 11: the driver’s position shows live, "delayed" 3 minutes after it stops, and then without a map', async ({
  demo,
  open,
}) => {
  const [staff, traveller] = [await demo.account(STAFF), await demo.account()];
  const trip = await publishTrip(staff.api, { destCity: 'guerou', inMinutes: 30 });
  const ticket = await paidTicket(demo, traveller, trip.id, ['3A']);
  await staff.api.call(setTripStatus, { params: { id: trip.id }, body: { status: 'en_route' } });

  const { lat: latitude, lng: longitude } = townById('boutilimit');
  const path = `/carrier/trips/${trip.id}/drive`;
  const driver = await open({ as: staff, path, permissions: [], geolocation: { latitude, longitude } });
  const { t } = driver;
  await button(driver.page, t('drive.start')).click();
  await expect(text(driver.page, t('drive.denied'))).toBeVisible();
  await driver.page.context().grantPermissions(['geolocation']);
  await button(driver.page, t('drive.start')).click();
  await expect(text(driver.page, t('drive.sharing'))).toBeVisible();
  await button(driver.page, t('drive.stop')).click();

  const { page } = await open({ as: traveller, path: `/traveller/ticket/${ticket.id}` });
  await button(page, t('tracking.title')).click();
  const map = page.getByRole('img', { name: t('tracking.map', { town: townById('guerou').fr }) });
  await expect(text(page, new RegExp(`^${t('tracking.live')}$`))).toBeVisible();
  await demo.advance(3);
  await page.reload();
  await expect(text(page, t('tracking.delayed'))).toBeVisible();
  await expect(map).toBeVisible();
  await demo.advance(13);
  await page.reload();
  await expect(text(page, /Boutilimit/)).toBeVisible();
  await expect(map).toBeHidden();
});
