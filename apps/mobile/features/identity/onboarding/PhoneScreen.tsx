import { requestCode } from '@intercity/core/contract/identity/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PhoneField } from '@/components/PhoneField';
import { Screen } from '@/components/Screen';
import { DemoAccounts } from '../demo/DemoAccounts';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useSession } from '@/lib/session/store';
import { sendCode } from './code-request';
import { lookAround } from './look-around';
import type { StepFrame, StepFrameProps } from './step-frame';

interface Props {
  Frame: StepFrame;
  title: string;
  onSent: () => void;
  children: ReactNode;
}

export function PhoneStep({ Frame, title, onSent, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { user, endedBy } = useSession();
  const { control, submit, busy, error } = useCheckedForm({
    schema: requestCode.body,
    defaultValues: { phone: user?.phone ?? '' },
    errorFields: { phone_locked: 'phone', rate_limited: 'phone' },
    onSubmit: async ({ phone }) => {
      await sendCode(phone);
      onSent();
    },
  });
  return (
    <Frame
      title={title}
      subtitle={t('onboarding.phone.subtitle')}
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
      {children}
    </Frame>
  );
}

function PhoneFrame({ footer, ...step }: StepFrameProps): ReactNode {
  const t = useT();
  const actions = (
    <>
      {footer}
      <Button variant="link" label={t('onboarding.lookAround')} onPress={lookAround} />
    </>
  );
  return <Screen {...step} back={() => router.dismissTo('/language')} footer={actions} />;
}

export function PhoneScreen(): ReactNode {
  const t = useT();
  return (
    <PhoneStep Frame={PhoneFrame} title={t('onboarding.phone.title')} onSent={() => router.push('/code')}>
      <DemoAccounts />
    </PhoneStep>
  );
}
