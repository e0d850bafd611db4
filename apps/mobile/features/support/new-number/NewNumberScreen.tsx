import { moveAccount } from '@intercity/core/contract/support/new-number';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { KeyValue } from '@/components/KeyValue';
import { PhoneField } from '@/components/PhoneField';
import { Screen } from '@/components/Screen';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useMoveAccount } from './queries';

const FIELDS = ['phone', 'newPhone'] as const;

export function NewNumberScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const move = useMoveAccount();
  const [body, setBody] = useState<Record<(typeof FIELDS)[number], string>>();
  const { control, submit, reset } = useCheckedForm({
    schema: moveAccount.body,
    defaultValues: { phone: '', newPhone: '' },
    onSubmit: (checked) => {
      move.reset();
      setBody(checked);
    },
  });
  const onSuccess = (): void => {
    setBody(undefined);
    reset();
  };
  return (
    <Screen title={t('profile.move.title')} subtitle={t('profile.move.hint')}>
      {move.data ? (
        <Banner
          tone="success"
          title={move.data.name}
          message={t('profile.move.done', { phone: format.phone(move.data.phone) })}
        />
      ) : (
        <Banner tone="warning" message={t('profile.move.check')} />
      )}
      {FIELDS.map((name) => (
        <PhoneField
          key={name}
          control={control}
          name={name}
          label={t(`profile.move.${name}`)}
          autoComplete="off"
          onSubmitEditing={submit}
        />
      ))}
      <Button label={t('common.continue')} onPress={submit} />
      {body && (
        <ConfirmSheet
          visible
          danger
          title={t('profile.move.title')}
          message={t('profile.move.effects')}
          confirmLabel={t('profile.move.confirm')}
          busy={move.isPending}
          error={move.error}
          onConfirm={() => move.mutate({ body }, { onSuccess })}
          onClose={() => setBody(undefined)}
        >
          {FIELDS.map((name) => (
            <KeyValue key={name} label={t(`profile.move.${name}`)} value={format.phone(body[name])} />
          ))}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
