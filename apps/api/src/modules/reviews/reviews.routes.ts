import { createReview, listOwnReviews } from '@intercity/core/contract/reviews';
import { transact } from '../../context';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { anonymiseReviews, reviewsBy, writeReview } from './reviews.service';

export const reviewsArea: Area = {
  eraseUser: anonymiseReviews,
  routes: [
    route(createReview, (context, { caller, body }) => transact(context, (tx) => writeReview(tx, caller.id, body))),
    route(listOwnReviews, async (context, { caller }) => ({
      items: await reviewsBy(context, caller.id),
      nextCursor: null,
    })),
  ],
};
