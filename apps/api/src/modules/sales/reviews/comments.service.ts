import type { Page } from '@intercity/core/contract/common/fields';
import type { OwnReview } from '@intercity/core/contract/sales/reviews';
import type { Scope } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';

type Comment = Pick<OwnReview, 'id' | 'stars' | 'text' | 'createdAt'>;

/** The reviews of a carrier or a vehicle that have words, newest first, without their authors. */
export function commentsOn({ db }: Scope, targetId: string, page: PageRequest): Promise<Page<Comment>> {
  return pageByTime(page, (from) =>
    db.many<Comment>(
      `SELECT id, stars, text, created_at FROM reviews WHERE target_id = $4 AND text <> '' AND (created_at, id) < ($1, $2)
       ORDER BY created_at DESC, id DESC LIMIT $3`,
      [...from, targetId],
    ),
  );
}
