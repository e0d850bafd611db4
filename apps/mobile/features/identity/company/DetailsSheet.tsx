import { editCompany } from '@intercity/core/contract/identity/company';
import type { Organization } from '@intercity/core/contract/identity/organizations';
import { localPhone } from '@intercity/core/rules/phone';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { PhoneField } from '@/components/PhoneField';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import { useEditCompany } from './queries';

export function DetailsSheet({ company, onClose }: { company: Organization; onClose: () => void }): ReactNode {
  const t = useT();
  const edit = useEditCompany();
  const { control, submit, busy, error } = useCheckedForm({
    schema: editCompany.body,
    defaultValues: { name: company.name, nameAr: company.nameAr ?? '', phone: localPhone(company.phone) },
    onSubmit: (_, __, changed) => edit.mutateAsync({ body: changed() }).then(onClose),
  });
  return (
    <ConfirmSheet
      visible
      title={t('company.details.edit')}
      confirmLabel={t('common.save')}
      cancelLabel={t('common.cancel')}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField control={control} name="name" label={t('company.details.name')} autoCapitalize="words" />
      <FormField
        control={control}
        name="nameAr"
        label={t('company.details.nameAr')}
        hint={t('company.details.arabicHint')}
      />
      <PhoneField control={control} name="phone" label={t('company.details.phone')} autoComplete="off" />
    </ConfirmSheet>
  );
}
