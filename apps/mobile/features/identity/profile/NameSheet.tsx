import { updateMe } from '@intercity/core/contract/identity/accounts';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { useAccountUpdate } from './queries';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const update = useAccountUpdate();
  const { control, submit, busy, error } = useCheckedForm({
    schema: updateMe.body,
    defaultValues: { name: useUser().name },
    onSubmit: (body) => update.mutateAsync({ body }).then(onClose),
  });
  return (
    <ConfirmSheet
      visible
      title={t('profile.editName')}
      confirmLabel={t('common.save')}
      cancelLabel={t('common.cancel')}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('onboarding.name.label')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
