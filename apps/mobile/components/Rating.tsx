import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STARS = [1, 2, 3, 4, 5];

/** "★ 4.8 (212)", or a word for what has no review yet. */
export function Rating({ average, count }: { average: string | number | null; count: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  if (count === 0 || average === null)
    return (
      <Text variant="label" color="muted">
        {t('common.notRated')}
      </Text>
    );
  const score = format.number(Number(average), 1);
  return (
    <Inline
      gap="xs"
      accessible
      role="img"
      aria-label={`${t('common.outOfFive', { score })}, ${t('common.reviews', { count })}`}
    >
      <Icon of={Star} color="star" size={14} filled />
      <Text variant="label" weight="semibold">
        {score}
      </Text>
      <Text variant="label" color="muted">
        ({format.number(count)})
      </Text>
    </Inline>
  );
}

/** Five stars to read, or to choose from when `onChange` is given. */
export function Stars({ value, onChange }: { value: number; onChange?: (stars: number) => void }): ReactNode {
  const t = useT();
  const star = (score: number, size: number): ReactNode => (
    <Icon key={score} of={Star} size={size} color={score <= value ? 'star' : 'muted'} filled={score <= value} />
  );
  if (!onChange)
    return (
      <Inline gap="none" accessible role="img" aria-label={t('common.outOfFive', { score: value })}>
        {STARS.map((score) => star(score, 14))}
      </Inline>
    );
  return (
    <Inline role="radiogroup" aria-label={t('common.rating')} justify="center">
      {STARS.map((score) => (
        <Touchable
          key={score}
          role="radio"
          aria-checked={score === value}
          aria-label={t('common.outOfFive', { score })}
          onPress={() => onChange(score)}
        >
          {star(score, 40)}
        </Touchable>
      ))}
    </Inline>
  );
}
