import { getManifest } from '@intercity/core/contract/transport/boarding';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import * as ticketToken from '@intercity/core/rules/transport/ticket-token';
import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import { sendScans } from '@/features/transport/boarding/scan-queue';
import { signOut } from '@/lib/account/lifecycle';
import { publishTrip } from '../../../api/testing/purchases';
import { launchApp } from '../app';
import { system } from '../system';
import { CARRIER, elsewhere, expectText, OTHER_CARRIER, press, setNetwork, signInHere, t } from './scene';

async function openTrip(view: 'scan' | 'manifest', passengers = 1, name = 'Client fictif') {
  const office = await elsewhere(CARRIER);
  const params = await publishTrip(office, { inMinutes: 30 });
  const sales = [];
  for (let row = 1; row <= passengers; row++)
    sales.push(
      await office.call(sellAtCounter, { params, body: { seats: [`${2 + (row % 5)}${row > 5 ? 'A' : 'B'}`], name } }),
    );
  await signInHere(CARRIER);
  launchApp(`/carrier/trips/${params.id}/${view}`);
  return { sales, boarded: async () => (await office.call(getManifest, { params })).boardedCount };
}

const findCamera = () => screen.findByTestId('camera', { includeHiddenElements: true });

test('ten tickets in a row, each seen in 30 frames, board once each through a camera that is never moved', async () => {
  const prepareReader = jest.spyOn(ticketToken, 'prepareTicketReader');
  const { sales, boarded } = await openTrip('scan', 10);
  await waitFor(() => expect(prepareReader).toHaveBeenCalled());
  const camera = await findCamera();
  for (const { qrToken } of sales) {
    for (let frame = 0; frame < 30; frame++) fireEvent(camera, 'barcodeScanned', { data: qrToken });
    await screen.findByText(t('boarding.scan.results.boarded'));
    // React Native would otherwise flatten the camera's frame between two results, which moves the camera.
    let frame = camera.parent;
    while (frame && frame.props['aria-hidden'] !== true) frame = frame.parent;
    expect(frame?.props.collapsable).toBe(false);
    await press(t('boarding.scan.next'));
  }
  await waitFor(async () => expect(await boarded()).toBe(10));
  expect(system.cameraStarts).toBe(1);
});

test('the camera is asked for only once the request for notifications is answered, and so is not taken for denied', async () => {
  let answer: (isAllowed: boolean) => void = jest.fn();
  system.answers.notifications = new Promise((resolve) => (answer = resolve));
  await openTrip('scan');
  await expectText(t('boarding.scan.aim'));
  answer(true);
  expect(await findCamera()).toBeOnTheScreen();
});

test('with the camera denied and no network, a typed code boards, and its scan waits for its own carrier’s staff', async () => {
  system.answers.camera = false;
  const { sales, boarded } = await openTrip('scan');
  await expectText(t('boarding.scan.cameraDenied'));
  await press(t('boarding.openSettings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  setNetwork(false);
  fireEvent.changeText(screen.getByLabelText(t('boarding.scan.code')), sales[0]?.code);
  await press(t('boarding.scan.check'));
  await expectText(t('boarding.scan.toSync', { count: 1 }));

  await cleanupAsync();
  await signOut();
  system.hasNetwork = true;
  for (const [staff, count] of [
    [OTHER_CARRIER, 0],
    [CARRIER, 1],
  ] as const) {
    await signInHere(staff);
    await sendScans();
    expect(await boarded()).toBe(count);
  }
});

test('the checkpoint list goes to the system’s printing, with a name as text', async () => {
  await openTrip('manifest', 1, '<b>A & B');
  await press(t('boarding.list.print'));
  expect(jest.mocked(printAsync).mock.lastCall?.[0].html).toContain('<td>&#60;b&#62;A &#38; B</td>');
});
