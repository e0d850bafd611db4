import {
  answerThread,
  closeThread,
  getQueuedThread,
  getThread,
  getThreadPhoto,
  uploadThreadPhoto,
  listQueuedThreads,
  listThreads,
  openThread,
  writeToSupport,
} from '@intercity/core/contract/support/threads';
import { transact, type Context } from '../../../kernel/context';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { queuedThreads, readThread, readThreadPhoto, threadsOf } from './thread-views.service';
import { supportReplied, threadClosed } from './threads.notices';
import { endThread, eraseThreads, followUp, reply, startThread, storeThreadPhoto } from './threads.service';

const threadInPath = (context: Context, { params }: { params: { id: string } }): ReturnType<typeof readThread> =>
  readThread(context, params.id);

export const threadsModule: Module = {
  notices: [supportReplied, threadClosed],
  eraseUser: eraseThreads,
  routes: [
    route(
      openThread,
      async (context, { caller, body }) =>
        readThread(context, await transact(context, (tx) => startThread(tx, caller.id, body))),
      { sameAs: ({ body }) => ['thread', body], reread: (context, _request, id) => readThread(context, id) },
    ),
    route(listThreads, (context, { caller, query }) => threadsOf(context, caller.id, query)),
    route(getThread, (context, { caller, params }) => readThread(context, params.id, caller.id)),
    route(
      writeToSupport,
      async (context, { caller, params, body }) => {
        await transact(context, (tx) => followUp(tx, caller.id, params.id, body));
        return readThread(context, params.id);
      },
      { sameAs: ({ params, body }) => ['message', params.id, body], reread: threadInPath },
    ),
    route(uploadThreadPhoto, async (context, { caller, file }) => ({
      id: await storeThreadPhoto(context, caller.id, file),
    })),
    route(getThreadPhoto, (context, { caller, params, query }) =>
      readThreadPhoto(context, caller, params.id, query.size),
    ),

    route(listQueuedThreads, (context, { query }) => queuedThreads(context, query)),
    route(getQueuedThread, threadInPath),
    route(
      answerThread,
      async (context, { caller, params, body }) => {
        await transact(context, (tx) => reply(tx, caller.id, params.id, body.text));
        return readThread(context, params.id);
      },
      { sameAs: ({ params, body }) => ['reply', params.id, body.text], reread: threadInPath },
    ),
    route(closeThread, async (context, { caller, params, body }) => {
      await transact(context, (tx) => endThread(tx, caller.id, params.id, body.expectedMessages));
      return readThread(context, params.id);
    }),
  ],
};
