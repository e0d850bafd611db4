import { useState, type ReactNode } from 'react';
import { Field } from '@/components/Field';
import { FieldNote } from '@/components/FieldNote';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { readValues, setFilters, type Chosen } from './route-search';

function Bound({ name, chosen }: { name: 'minPrice' | 'maxPrice'; chosen: Chosen }): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState<string>();
  const isUnreadable = Boolean(typed?.trim()) && readValues(name, typed).length === 0;
  return (
    <Stack grow>
      <Field
        label={t(`rental.filters.bound.${name}`)}
        error={isUnreadable ? t('rental.filters.notAPrice') : undefined}
        inputMode="numeric"
        suffix={t('common.currency')}
        value={typed ?? chosen[name].join()}
        onChangeText={(text) => {
          setTyped(text);
          setFilters({ [name]: readValues(name, text) });
        }}
        onBlur={() => setTyped(undefined)}
      />
    </Stack>
  );
}

/** Any range, beside the usual ceilings. */
export function PriceRange({ chosen }: { chosen: Chosen }): ReactNode {
  const t = useT();
  const isReversed = Number(chosen.minPrice[0]) > Number(chosen.maxPrice[0]);
  return (
    <Stack gap="xs">
      <Text role="heading" aria-level={2} variant="strong">
        {t('rental.filters.price')}
      </Text>
      <Inline align="flex-start">
        <Bound name="minPrice" chosen={chosen} />
        <Bound name="maxPrice" chosen={chosen} />
      </Inline>
      <FieldNote hint={t(isReversed ? 'rental.filters.reversed' : 'rental.filters.priceHint')} />
    </Stack>
  );
}
