import { pairFareInput, type Trip } from '@intercity/core/contract/transport/trips';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useBinding } from './use-binding';

type PairFare = Trip['fares'][number];

interface Choice<Value> {
  towns: string[];
  value: Value;
  onChange: (value: Value) => void;
}

function TownChips({ label, towns, value, onChange }: Choice<string> & { label: string }): ReactNode {
  const format = useFormat();
  return (
    <Section title={label}>
      <Inline wrap role="group" aria-label={label}>
        {towns.map((town) => (
          <Chip key={town} label={format.town(town)} selected={town === value} onPress={() => onChange(town)} />
        ))}
      </Inline>
    </Section>
  );
}

/** A fare from the origin is its stop's own, so the origin is not on offer here. */
function PairFareSheet({
  towns,
  onSave,
  onClose,
}: {
  towns: string[];
  onSave: (fare: PairFare) => void;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const [firstStop = '', lastTown = ''] = [towns[1], towns.at(-1)];
  const { control, submit, error } = useCheckedForm({
    schema: pairFareInput,
    defaultValues: { origin: firstStop, dest: lastTown, fareMRU: '' },
    onSubmit: onSave,
  });
  const [origin, dest] = [useBinding(control, 'origin'), useBinding(control, 'dest')];
  const townsAfter = (town: string): string[] => towns.slice(towns.indexOf(town) + 1);
  const chooseOrigin = (town: string): void => {
    origin.onChange(town);
    if (!townsAfter(town).includes(dest.value)) dest.onChange(lastTown);
  };
  return (
    <ConfirmSheet
      visible
      title={t('carrier.pairs.add')}
      message={t('carrier.pairs.hint')}
      confirmLabel={t('carrier.stops.set')}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <TownChips
        label={t('carrier.form.from')}
        towns={towns.slice(1, -1)}
        value={origin.value}
        onChange={chooseOrigin}
      />
      <TownChips
        label={t('carrier.form.to')}
        towns={townsAfter(origin.value)}
        value={dest.value}
        onChange={dest.onChange}
      />
      <FormField
        control={control}
        name="fareMRU"
        label={t('carrier.pairs.fare')}
        inputMode="decimal"
        suffix={t('common.currency')}
      />
    </ConfirmSheet>
  );
}

/** The pairs of stops whose fare is not the difference. */
export function PairFares({ towns, value, onChange }: Choice<PairFare[]>): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isAdding, setAdding] = useState(false);
  const without = ({ origin, dest }: PairFare): PairFare[] =>
    value.filter((fare) => fare.origin !== origin || fare.dest !== dest);
  const add = (fare: PairFare): void => {
    onChange([...without(fare), fare]);
    setAdding(false);
  };
  return (
    <>
      {value.map((fare) => {
        const name = format.route(fare.origin, fare.dest);
        const remove = (
          <IconButton
            icon={X}
            variant="tint"
            label={t('common.remove', { name })}
            onPress={() => onChange(without(fare))}
          />
        );
        return <Row flat key={name} title={name} subtitle={format.money(fare.fareMRU)} trailing={remove} />;
      })}
      <Button small variant="link" icon={Plus} label={t('carrier.pairs.add')} onPress={() => setAdding(true)} />
      {isAdding && <PairFareSheet towns={towns} onSave={add} onClose={() => setAdding(false)} />}
    </>
  );
}
