import * as z from 'zod';
import { defineCall } from '../common/call';
import { id, idInput, instant, pageOf, paragraphInput, wholeNumberInput } from '../common/fields';

export const MAX_REVIEW_LENGTH = 500;

const ownReview = z.object({
  id,
  orderId: id,
  targetType: z.enum(['carrier', 'vehicle']),
  targetId: id,
  stars: z.int(),
  text: z.string(),
  createdAt: instant,
});
export type OwnReview = z.output<typeof ownReview>;

export const createReview = defineCall({
  summary: 'Review a used booking or a returned rental, once',
  method: 'POST',
  path: '/reviews',
  access: 'signed_in',
  body: z.object({
    orderId: idInput,
    stars: wholeNumberInput(1, 5),
    text: paragraphInput(MAX_REVIEW_LENGTH).default(''),
  }),
  response: ownReview,
  status: 201,
});

export const listOwnReviews = defineCall({
  summary: 'All the reviews that the caller wrote',
  method: 'GET',
  path: '/me/reviews',
  access: 'signed_in',
  response: pageOf(ownReview),
});
