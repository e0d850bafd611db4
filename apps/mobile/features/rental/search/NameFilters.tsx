import type { FacetOption } from '@intercity/core/contract/rental/search';
import { isSpeltWith } from '@intercity/core/rules/vehicle-names';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Field } from '@/components/Field';
import { useT } from '@/lib/i18n/language';
import { FilterGroup, type Filtering } from './FilterGroup';

const COMMON_MODELS = 5;

/** Makes and models, found by any spelling. Until a make is chosen, the commonest models stand for the rest. */
export function NameFilters(filtering: Filtering): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState('');
  const { chosen, facets } = filtering;
  const words = typed.split(' ').filter(Boolean);
  const isFound = ({ value, make = value }: FacetOption): boolean =>
    words.every((word) => isSpeltWith(value, word) || isSpeltWith(make, word));
  const commonest = [...facets.model].sort((first, second) => second.count - first.count).slice(0, COMMON_MODELS);
  const isNarrowed = words.length > 0 || chosen.make.length > 0;
  const findsNothing = words.length > 0 && ![...facets.make, ...facets.model].some(isFound);
  return (
    <>
      <Field
        icon={Search}
        label={t('rental.filters.chooseMake')}
        hint={
          findsNothing
            ? t(chosen.make.length > 0 ? 'rental.filters.notInMakes' : 'rental.filters.notInTown')
            : undefined
        }
        autoCorrect={false}
        maxLength={40}
        value={typed}
        onChangeText={setTyped}
      />
      <FilterGroup {...filtering} name="make" shows={isFound} />
      <FilterGroup {...filtering} name="model" shows={isNarrowed ? isFound : (model) => commonest.includes(model)} />
    </>
  );
}
