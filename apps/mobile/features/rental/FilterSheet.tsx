import type { FilterName, VehicleResults } from '@intercity/core/contract/vehicle-search';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Inline, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { optionLabel } from './option-label';
import { clearFilters, toggleFilter, type Chosen } from './route-search';

const ORDER: readonly FilterName[] = [
  'type',
  'withDriver',
  'make',
  'model',
  'transmission',
  'fuel',
  'minSeats',
  'maxPrice',
  'minPrice',
  'minYear',
  'minRating',
  'instantBooking',
  'agency',
];

interface Props {
  chosen: Chosen;
  results: VehicleResults;
  /** The counts are still those of the filters before the last tap. */
  isCounting: boolean;
  onClose: () => void;
}

function FilterGroup({ name, chosen, results }: Pick<Props, 'chosen' | 'results'> & { name: FilterName }): ReactNode {
  const t = useT();
  const format = useFormat();
  const offered = results.facets[name];
  // A link may name a value that this town lacks; it must still show, to be removable.
  const missing = chosen[name].filter((value) => !offered.some((option) => option.value === value));
  const options = [...offered, ...missing.map((value) => ({ value, count: 0 }))];
  const needsMake = name === 'model' && chosen.make.length + chosen.model.length === 0;
  const title = t(`rental.filters.name.${name}`);
  if (options.length === 0) return null;
  return (
    <Stack gap="xs" role="group" aria-label={title}>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      {needsMake ? (
        <Text color="muted">{t('rental.filters.chooseMake')}</Text>
      ) : (
        <Inline wrap style={{ rowGap: 0 }}>
          {options.map((option) => {
            const isChosen = chosen[name].includes(option.value);
            return (
              <Chip
                key={option.value}
                label={optionLabel(name, option, t, format)}
                count={option.count}
                selected={isChosen}
                disabled={option.count === 0 && !isChosen}
                onPress={() => toggleFilter(chosen, name, option.value, results.facets.model)}
              />
            );
          })}
        </Inline>
      )}
    </Stack>
  );
}

/** Each tap filters the list behind at once, so the button only has to close the sheet. */
export function FilterSheet({ chosen, results, isCounting, onClose }: Props): ReactNode {
  const t = useT();
  const footer = (
    <Inline gap="lg">
      <Button
        variant="link"
        label={t('rental.filters.clear')}
        disabled={Object.values(chosen).flat().length === 0}
        onPress={clearFilters}
      />
      <Button
        grow
        label={results.total === 0 ? t('rental.filters.none') : t('rental.filters.show', { count: results.total })}
        busy={isCounting}
        onPress={onClose}
      />
    </Inline>
  );
  return (
    <Sheet tall visible title={t('rental.filters.title')} footer={footer} onClose={onClose}>
      {ORDER.map((name) => (
        <FilterGroup key={name} name={name} chosen={chosen} results={results} />
      ))}
    </Sheet>
  );
}
