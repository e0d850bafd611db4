import { createReview, listOwnReviews } from '@intercity/core/contract/sales/reviews';
import { transact } from '../../../context';
import { route } from '../../route';
import type { Module } from '../../module';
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
