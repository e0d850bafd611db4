import type { Instant } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Stars } from '@/components/Rating';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';

interface Comment {
  stars: number;
  text: string;
  createdAt: Instant;
}

export function CommentCard({ comment: { stars, text, createdAt } }: { comment: Comment }): ReactNode {
  const format = useFormat();
  return (
    <Card gap="sm">
      <Inline justify="space-between">
        <Stars value={stars} />
        <Text variant="caption" color="muted">
          {format.date(createdAt)}
        </Text>
      </Inline>
      <Text userText>{text}</Text>
    </Card>
  );
}
