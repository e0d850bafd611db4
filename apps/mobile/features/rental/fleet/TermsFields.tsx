import { FUEL_POLICIES, INSURANCES, termChanges } from '@intercity/core/contract/rental/terms';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { useT } from '@/lib/i18n/language';
import { ChoiceField } from './ChoiceField';
import type { TermsDraft } from './terms-draft';

const PERMISSIONS = ['true', 'false'] as const;

/** For any form, under its `FormProvider`, whose values hold `terms`. A price shows once its term needs one. */
export function TermsFields(): ReactNode {
  const t = useT();
  const { control } = useFormContext<{ terms: TermsDraft }>();
  const [kmPerDay, fuelPolicy] = useWatch({ control, name: ['terms.kmPerDay', 'terms.fuelPolicy'] });
  const optional = { control, noneLabel: t('rental.terms.notStated') };
  const typed = { control, placeholder: t('rental.terms.notStated') };
  const price = (name: 'extraKmMRU' | 'fuelEighthMRU' | 'lateHourMRU', hint?: string): ReactNode => (
    <FormField
      {...typed}
      name={`terms.${name}`}
      label={t(`fleet.terms.${name}`)}
      hint={hint}
      inputMode="decimal"
      suffix={t('common.currency')}
    />
  );
  return (
    <>
      {(['outOfTown', 'offRoad'] as const).map((name) => (
        <ChoiceField
          {...optional}
          key={name}
          name={`terms.${name}`}
          label={t(`rental.terms.name.${name}`)}
          choices={PERMISSIONS}
          labelOf={(choice) => t(choice === 'true' ? 'rental.terms.allowed' : 'rental.terms.forbidden')}
        />
      ))}
      <FormField
        {...typed}
        name="terms.kmPerDay"
        label={t('fleet.terms.kmPerDay')}
        hint={t('fleet.terms.kmHint')}
        inputMode="numeric"
      />
      {Boolean(termChanges.shape.kmPerDay.safeParse(kmPerDay).data) && price('extraKmMRU')}
      <ChoiceField
        {...optional}
        name="terms.fuelPolicy"
        label={t('fleet.terms.fuelPolicy')}
        choices={FUEL_POLICIES}
        labelOf={(policy) => t(`rental.terms.fuelPolicy.${policy}`)}
      />
      {fuelPolicy !== '' && fuelPolicy !== 'included' && price('fuelEighthMRU')}
      <ChoiceField
        {...optional}
        name="terms.insurance"
        label={t('rental.terms.name.insurance')}
        choices={INSURANCES}
        labelOf={(insurance) => t(`rental.terms.insurance.${insurance}`)}
      />
      <FormField {...typed} name="terms.minAge" label={t('rental.terms.name.minAge')} inputMode="numeric" />
      {price('lateHourMRU', t('fleet.terms.lateHint'))}
    </>
  );
}
