import { officeInput } from '@intercity/core/contract/identity/company';
import type { Office, Organization } from '@intercity/core/contract/identity/organizations';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { TownField } from '@/components/TownField';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import { useEditCompany } from './queries';

interface Props {
  company: Organization;
  /** Left out for a new one. */
  office?: Office;
  onClose: () => void;
}

/** The list may have reloaded since the sheet opened, so the office is found by what it says. */
function replaced(offices: Office[], old: Office | undefined, by: Office[]): Office[] {
  const at = offices.findIndex(({ city, address }) => city === old?.city && address === old.address);
  return at < 0 ? [...offices, ...by] : [...offices.slice(0, at), ...by, ...offices.slice(at + 1)];
}

export function OfficeSheet({ company, office, onClose }: Props): ReactNode {
  const t = useT();
  const edit = useEditCompany();
  const removal = useEditCompany();
  const [city, setCity] = useState(office?.city ?? company.city);
  const putting = (by: Office[]): { body: Record<'offices' | 'expectedOffices', Office[]> } => ({
    body: { offices: replaced(company.offices, office, by), expectedOffices: company.offices },
  });
  const { control, submit, busy, error } = useCheckedForm({
    schema: officeInput,
    defaultValues: { address: office?.address ?? '', addressAr: office?.addressAr ?? '' },
    toInput: (values) => ({ ...values, city }),
    onSubmit: (checked) => edit.mutateAsync(putting([checked])).then(onClose),
  });
  return (
    <ConfirmSheet
      visible
      title={t(office ? 'company.offices.edit' : 'company.offices.add')}
      confirmLabel={t('common.save')}
      cancelLabel={t('common.cancel')}
      busy={busy}
      error={error ?? removal.error}
      onConfirm={submit}
      onClose={onClose}
    >
      <TownField label={t('company.offices.town')} value={city} onChange={setCity} />
      <FormField control={control} name="address" label={t('company.offices.address')} />
      <FormField
        control={control}
        name="addressAr"
        label={t('company.offices.addressAr')}
        hint={t('company.details.arabicHint')}
      />
      {office && (
        <Button
          variant="dangerLink"
          label={t('company.offices.remove')}
          busy={removal.isPending}
          onPress={() => removal.mutate(putting([]), { onSuccess: onClose })}
        />
      )}
    </ConfirmSheet>
  );
}
