import { createReview, listOwnReviews } from '@intercity/core/contract/sales/reviews';
import { transact } from '../../../kernel/context';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { anonymiseReviews, reviewsBy, writeReview } from './reviews.service';

export const reviewsModule: Module = {
  eraseUser: anonymiseReviews,
  routes: [
    route(createReview, (context, { caller, body }) => transact(context, (tx) => writeReview(tx, caller.id, body))),
    route(listOwnReviews, async (context, { caller }) => ({
      items: await reviewsBy(context, caller.id),
      nextCursor: null,
    })),
  ],
};
