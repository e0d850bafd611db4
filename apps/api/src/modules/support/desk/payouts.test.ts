import { claimRefund, listOwedRefunds, payOutRefund, releaseRefund } from '@intercity/core/contract/support/desk';
import { cancelBooking } from '@intercity/core/contract/transport/bookings';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { paymentNow } from '../../../../testing/real-wallets';
import { walletsNeedingSupport } from '../../../../testing/support';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi(walletsNeedingSupport);
const [agent, colleague, carrier] = [await api.agent(), await api.agent(), await api.staff('carrier')];

async function owedRefund() {
  const traveller = await api.traveller();
  const ticket = await buyTicket(traveller, (await publishTrip(carrier)).id, ['3A']);
  await traveller.call(cancelBooking, { params: ticket, body: {} });
  return (await paymentNow(traveller, { id: ticket.paymentId })).refunds[0];
}

it('a refund stays with the agent who took it, however long they take to record it', async () => {
  const params = await owedRefund();
  await agent.call(claimRefund, { params });
  await api.advance(MINUTES_PER_DAY);
  expect(await colleague.attempt(claimRefund, { params })).toMatchObject({
    code: 'refund_claimed',
    details: { agentId: agent.id },
  });
  expect((await colleague.call(listOwedRefunds, { query: {} })).items).toMatchObject([
    { claim: { agentId: agent.id } },
  ]);
  const file = await agent.call(payOutRefund, { params, body: { reference: 'OUT-1' } });
  expect(file.payments).toMatchObject([{ status: 'refunded' }]);
  expect((await colleague.attempt(claimRefund, { params, body: { takeOverFrom: agent.id } })).code).toBe(
    'wrong_status',
  );
});

it('only its own agent can give a refund up, and another can then take it', async () => {
  const params = await owedRefund();
  await agent.call(claimRefund, { params });
  await colleague.call(releaseRefund, { params });
  expect((await colleague.attempt(claimRefund, { params })).code).toBe('refund_claimed');
  await agent.call(releaseRefund, { params });
  expect(await colleague.call(claimRefund, { params })).toEqual({ ok: true });
});

it('when a refund is taken over and both agents send it, both transfers are recorded and the seller pays once', async () => {
  const params = await owedRefund();
  await agent.call(claimRefund, { params });
  await colleague.call(claimRefund, { params, body: { takeOverFrom: agent.id } });
  await colleague.call(payOutRefund, { params, body: { reference: 'OUT-2' } });
  await agent.call(payOutRefund, { params, body: { reference: 'OUT-3' } });
  const file = await agent.call(payOutRefund, { params, body: { reference: 'out-3' } });
  expect(file.history.filter(({ note }) => note?.startsWith('OUT'))).toMatchObject([
    { action: 'refund_paid', note: 'OUT-2' },
    { action: 'refund_repeated', note: 'OUT-3', amountMRU: '500' },
  ]);
  expect(file.refundedMRU).toBe('500');
});

it('one transfer’s reference cannot pay two refunds, and the refusal names the first', async () => {
  const [first, second] = [await owedRefund(), await owedRefund()];
  await agent.call(payOutRefund, { params: first, body: { reference: 'OUT-4' } });
  expect(await colleague.attempt(payOutRefund, { params: second, body: { reference: ' out-٤ ' } })).toMatchObject({
    code: 'reference_used',
    details: { refundId: first.id, amountMRU: '500' },
  });
});
