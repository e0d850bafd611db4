import { requestCode } from '@intercity/core/contract/identity/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PhoneField } from '@/components/PhoneField';
import { Screen } from '@/components/Screen';
import { DemoAccounts } from '../demo/DemoAccounts';
import { useCheckedForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useSession } from '@/lib/session/store';
import { sendCode } from './code-request';

export function PhoneScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { endedBy } = useSession();
  const { control, submit, busy, error } = useCheckedForm({
    schema: requestCode.body,
    defaultValues: { phone: '' },
    errorFields: { phone_locked: 'phone', rate_limited: 'phone' },
    onSubmit: async ({ phone }) => {
      await sendCode(phone);
      router.push('/code');
    },
  });
  return (
    <Screen
      title={t('onboarding.phone.title')}
      subtitle={t('onboarding.phone.subtitle')}
      back={() => router.dismissTo('/language')}
      footer={<Button label={t('onboarding.phone.submit')} busy={busy} onPress={submit} />}
    >
      {endedBy !== null && endedBy !== 'user' && <Banner message={t(`onboarding.ended.${endedBy}`)} />}
      <PhoneField
        control={control}
        name="phone"
        label={t('onboarding.phone.label')}
        hint={t('onboarding.phone.hint', { example: format.code('+33') })}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <DemoAccounts />
    </Screen>
  );
}
