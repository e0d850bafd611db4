import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { getVehiclePhoto } from '@intercity/core/contract/identity/photos';
import {
  answerThread,
  closeThread,
  getThread,
  getThreadPhoto,
  listQueuedThreads,
  listThreads,
  openThread,
  uploadThreadPhoto,
  writeToSupport,
} from '@intercity/core/contract/support/threads';
import { holdSeats } from '@intercity/core/contract/transport/bookings';
import { expect, it } from 'vitest';
import { bookSeats, buyTicket, publishTrip } from '../../../../testing/purchases';
import { samplePhoto } from '../../../../testing/support';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const agent = await api.agent();
const trip = await publishTrip(await api.staff('carrier'));

it('queues threads by how long they have waited, and moves each through answered, closed and open again', async () => {
  const [first, second] = [await api.traveller(), await api.traveller()];
  const older = await first.call(openThread, { body: { text: ' <b>Mon sac</b> ' } });
  await api.advance(5);
  const newer = await second.call(openThread, { body: { text: 'تذكرتي' } });
  const params = { id: older.id };
  const queue = async () => {
    const one = await agent.call(listQueuedThreads, { query: { limit: '1' } });
    const rest = one.nextCursor && (await agent.call(listQueuedThreads, { query: { cursor: one.nextCursor } }));
    return [...one.items, ...(rest ? rest.items : [])].map(({ id }) => id);
  };
  await api.advance(5);
  await first.call(writeToSupport, { params, body: { text: 'Bleu' } });
  expect(await queue()).toEqual([older.id, newer.id]);

  const reply = { params, body: { text: 'Il est au guichet.' }, headers: { 'idempotency-key': 'reply' } };
  await agent.call(answerThread, reply);
  await agent.call(answerThread, reply);
  expect(await queue()).toEqual([newer.id]);
  expect(await first.call(getThread, { params })).toMatchObject({
    status: 'answered',
    messages: [{ text: '<b>Mon sac</b>' }, { text: 'Bleu' }, { text: 'Il est au guichet.', fromSupport: true }],
  });
  expect((await first.call(listNotifications, { query: {} })).items).toMatchObject([
    { kind: 'support', body: 'Il est au guichet.', link: { screen: 'thread', id: older.id } },
  ]);

  expect((await agent.call(closeThread, { params })).status).toBe('closed');
  await first.call(writeToSupport, { params, body: { text: 'Il n’y est pas.' } });
  expect(await queue()).toEqual([newer.id, older.id]);
  expect(
    await api.context.db.many(`SELECT actor_id, action FROM audit_log WHERE target_id = $1 ORDER BY id`, [older.id]),
  ).toEqual([
    { actorId: agent.id, action: 'thread.answer' },
    { actorId: agent.id, action: 'thread.close' },
  ]);
});

it('ties a thread only to its author’s own order or payment, and hides it from other travellers', async () => {
  const [author, stranger] = [await api.traveller(), await api.traveller()];
  const ticket = await buyTicket(author, trip.id, ['3A']);
  const paymentId = String(ticket.paymentId);
  const thread = await author.call(openThread, { body: { text: 'Débité deux fois', paymentId } });
  expect(thread).toMatchObject({ orderId: ticket.id, subject: ticket.subject });

  const params = { id: thread.id };
  const refused = [
    await stranger.attempt(openThread, { body: { text: 'x', orderId: ticket.id } }),
    await stranger.attempt(openThread, { body: { text: 'x', paymentId } }),
    await stranger.attempt(getThread, { params }),
    await stranger.attempt(writeToSupport, { params, body: { text: 'x' } }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await stranger.call(listThreads, { query: {} })).items).toEqual([]);
  expect((await author.attempt(writeToSupport, { params, body: { text: ' \n' } })).details).toEqual({
    fields: [{ path: 'text', code: 'required' }],
  });
});

it('keeps a thread about a hold that is then dropped', async () => {
  const author = await api.traveller();
  const hold = await bookSeats(author, trip.id, ['4A']);
  const { id } = await author.call(openThread, { body: { text: 'Comment payer ?', orderId: hold.id } });
  await author.call(holdSeats, { body: { tripId: trip.id, seats: [] } });
  expect(await author.call(getThread, { params: { id } })).toMatchObject({
    orderId: expect.any(String),
    preview: 'Comment payer ?',
  });
});

it('opens a photo to its author, to support once it is sent, and to no one else', async () => {
  const [author, stranger] = [await api.traveller(), await api.traveller()];
  const { id } = await author.call(uploadThreadPhoto, { file: await samplePhoto() });
  const request = { params: { id }, query: {} };
  const statuses = () =>
    Promise.all(
      [author, agent, stranger, api.anonymous].map(async (who) => (await who.attempt(getThreadPhoto, request)).status),
    );
  expect(await statuses()).toEqual([200, 404, 404, 401]);

  expect((await stranger.attempt(openThread, { body: { photoId: id } })).code).toBe('unknown_photo');
  expect((await stranger.call(listThreads, { query: {} })).items).toEqual([]);
  await author.call(openThread, { body: { photoId: id } });
  expect(await statuses()).toEqual([200, 200, 404, 401]);
  expect((await agent.attempt(getThreadPhoto, request)).headers.get('cache-control')).toBe('no-store');
  expect((await api.anonymous.attempt(getVehiclePhoto, request)).status).toBe(404);
});

it('stays open when its author writes just before the agent closes it, and a real closing is told', async () => {
  const traveller = await api.traveller();
  const params = await traveller.call(openThread, { body: { text: 'Mon sac' } });
  await traveller.call(writeToSupport, { params, body: { text: 'Et ma valise' } });
  expect((await agent.attempt(closeThread, { params, body: { expectedMessages: 1 } })).code).toBe('unread_message');
  expect((await traveller.call(getThread, { params })).status).toBe('open');
  await agent.call(closeThread, { params, body: { expectedMessages: 2 } });
  expect((await traveller.call(listNotifications, { query: {} })).items).toMatchObject([{ key: 'thread_closed' }]);
});
