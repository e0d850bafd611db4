import { randomUUID } from 'node:crypto';
import { completeDeletion, requestDeletion } from '@intercity/core/contract/support/deletion';
import * as desk from '@intercity/core/contract/support/desk';
import * as threads from '@intercity/core/contract/support/threads';
import { moveAccount } from '@intercity/core/contract/support/new-number';
import { example, onRecord, type Example } from '../example';
import { PHOTO } from '../scene';

const TRAVELLER_EXAMPLES = [
  example(threads.openThread, ['traveller'], async (scene) => ({
    body: { text: 'Hello', orderId: (await scene.ticket()).id },
  })),
  example(threads.openThread, ['traveller'], async (scene) => ({
    body: { text: 'Hello', paymentId: (await scene.payment()).id },
  })),
  example(threads.openThread, ['traveller'], async (scene) => ({ body: { photoId: (await scene.threadPhoto()).id } }), {
    refusal: 'unknown_photo',
  }),
  ...onRecord('thread', ['traveller'], [threads.getThread]),
  example(threads.writeToSupport, ['traveller'], async (scene) => ({
    params: { id: (await scene.thread()).id },
    body: { text: 'Hello', photoId: (await scene.threadPhoto()).id },
  })),
  example(threads.uploadThreadPhoto, 'anyone', () => ({ file: PHOTO })),
  ...onRecord('threadPhoto', ['traveller', 'agent'], [threads.getThreadPhoto]),
];

const AGENT_EXAMPLES = [
  example(desk.lookUpOrders, 'anyone', ({ traveller }) => ({ body: { q: traveller.phone } })),
  ...onRecord('thread', ['agent'], [threads.getQueuedThread, threads.answerThread, threads.closeThread], {
    text: 'It is on its way.',
  }),
  ...onRecord('ticket', ['agent'], [desk.getOrderFile, desk.closeOrder], { reason: 'Asked by phone' }),
  example(desk.grantRefund, ['agent'], async (scene) => ({
    params: { id: (await scene.payment()).id },
    body: { reason: 'Delay', orderId: (await scene.ticket()).id },
  })),
  ...onRecord('owedRefund', ['agent'], [desk.claimRefund], { takeOverFrom: randomUUID() }),
  ...onRecord('owedRefund', ['agent'], [desk.releaseRefund]),
  example(desk.payOutRefund, ['agent'], async (scene) => ({
    params: { id: (await scene.owedRefund()).id },
    body: { reference: randomUUID() },
  })),
  ...onRecord('unsettledPayment', ['agent'], [desk.rejectPayment]),
  example(desk.confirmPayment, ['agent'], async (scene) => ({
    params: { id: (await scene.unsettledPayment()).id },
    body: { reference: randomUUID() },
  })),
  example(moveAccount, ['agent'], ({ traveller: { phone } }) => ({
    body: { phone, newPhone: phone.replace('+22247', '+22227') },
  })),
  example(completeDeletion, ['agent'], async ({ traveller }) => ({
    params: { id: (await traveller.call(requestDeletion)).id },
  })),
];

export const SUPPORT_EXAMPLES: Example[] = [...TRAVELLER_EXAMPLES, ...AGENT_EXAMPLES];
