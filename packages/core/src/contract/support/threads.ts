import * as z from 'zod';
import { defineCall } from '../common/call';
import {
  byId,
  choiceInput,
  id,
  idInput,
  instant,
  pageOf,
  pageQuery,
  paragraphInput,
  wholeNumberInput,
} from '../common/fields';
import { orderSubject } from '../sales';
import { PHOTO_MEDIA_TYPE, photoQuery, storedPhoto } from '../identity';

export const THREAD_STATUSES = ['open', 'answered', 'closed'] as const;
export type ThreadStatus = (typeof THREAD_STATUSES)[number];
export const MAX_MESSAGE_LENGTH = 2000;

/** The phone is null, and the name empty, once the account is deleted. */
export const customer = z.object({ id, name: z.string(), phone: z.string().nullable() });
export type Customer = z.output<typeof customer>;

export const threadSummary = z.object({
  id,
  customer,
  status: z.enum(THREAD_STATUSES),
  statusSince: instant,
  orderId: id.nullable(),
  paymentId: id.nullable(),
  subject: orderSubject.nullable(),
  /** The start of its first message; empty if that was only a photo. */
  preview: z.string(),
  createdAt: instant,
});
export type ThreadSummary = z.output<typeof threadSummary>;

const message = z.object({
  id,
  fromSupport: z.boolean(),
  text: z.string(),
  /** A private photo, which only its author and support can open. */
  photoId: id.nullable(),
  sentAt: instant,
});
export type Message = z.output<typeof message>;

const thread = threadSummary.extend({ messages: z.array(message) });
export type Thread = z.output<typeof thread>;

const messageFields = { text: paragraphInput(MAX_MESSAGE_LENGTH).default(''), photoId: idInput.optional() };
const saysSomething = z.refine<{ text: string; photoId?: string }>(
  ({ text, photoId }) => text !== '' || photoId !== undefined,
  { path: ['text'], error: 'required' },
);

export const openThread = defineCall({
  summary: 'Ask support for help, if need be about an order or a payment',
  method: 'POST',
  path: '/threads',
  access: 'signed_in',
  body: z.object({ ...messageFields, orderId: idInput.optional(), paymentId: idInput.optional() }).check(saysSomething),
  response: thread,
  status: 201,
});

export const listThreads = defineCall({
  summary: 'The caller’s threads, latest change first',
  method: 'GET',
  path: '/threads',
  access: 'signed_in',
  query: z.object(pageQuery),
  response: pageOf(threadSummary),
});

export const getThread = defineCall({
  summary: 'One of the caller’s threads, with its messages',
  method: 'GET',
  path: '/threads/:id',
  access: 'signed_in',
  params: byId,
  response: thread,
});

export const writeToSupport = defineCall({
  summary: 'Add a message to a thread, which opens it again',
  method: 'POST',
  path: '/threads/:id/messages',
  access: 'signed_in',
  params: byId,
  body: z.object(messageFields).check(saysSomething),
  response: thread,
  status: 201,
});

export const uploadThreadPhoto = defineCall({
  summary: 'Upload a private photo to attach to a message: JPEG, PNG or WebP, up to 15 MB',
  method: 'POST',
  path: '/thread-photos',
  access: 'signed_in',
  upload: 'photo',
  response: storedPhoto,
  status: 201,
});

export const getThreadPhoto = defineCall({
  summary: 'A private photo: for its author, and for support once it is sent',
  method: 'GET',
  path: '/thread-photos/:id',
  access: 'signed_in',
  params: byId,
  query: photoQuery,
  response: z.file(),
  mediaType: PHOTO_MEDIA_TYPE,
});

export const listQueuedThreads = defineCall({
  summary: 'Threads of one status: open ones longest waiting first, the others newest first',
  method: 'GET',
  path: '/support/threads',
  access: ['support'],
  query: z.object({ ...pageQuery, status: choiceInput(THREAD_STATUSES).default('open') }),
  response: pageOf(threadSummary),
});

export const getQueuedThread = defineCall({
  summary: 'Anyone’s thread, with its messages',
  method: 'GET',
  path: '/support/threads/:id',
  access: ['support'],
  params: byId,
  response: thread,
});

export const answerThread = defineCall({
  summary: 'Reply to a thread, and tell its author',
  method: 'POST',
  path: '/support/threads/:id/messages',
  access: ['support'],
  params: byId,
  body: z.object({ text: paragraphInput(MAX_MESSAGE_LENGTH).min(1, 'required') }),
  response: thread,
  status: 201,
});

export const closeThread = defineCall({
  summary: 'Close a thread, and tell its author',
  method: 'POST',
  path: '/support/threads/:id/close',
  access: ['support'],
  params: byId,
  /** With the number of messages that the agent was shown, it stays open if another has come. */
  body: z.object({ expectedMessages: wholeNumberInput(0, 1e6).optional() }),
  response: thread,
});
