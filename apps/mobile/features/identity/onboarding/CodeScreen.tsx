import { SIGN_IN_CODE_LENGTH, verifyCode } from '@intercity/core/contract/identity/accounts';
import { compact } from '@intercity/core/rules/text';
import type { Instant } from '@intercity/core/rules/time';
import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Countdown } from '@/components/Countdown';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toast';
import { sizes, space, typeScale } from '@/components/tokens';
import { useDemoAccounts } from '../demo/demo';
import { ApiError, hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { useSecondsLeft } from '@/lib/clock';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { signIn } from '@/lib/account/lifecycle';
import { sendCode, useCodeRequest } from './code-request';
import type { StepFrame } from './step-frame';

interface Props {
  phone: string;
  resendAt: Instant;
}

/** The fifth wrong code locks the number, which is the more useful thing to say. */
function tellLock(error: unknown): never {
  throw hasCode(error, 'wrong_code') && error.details.attemptsLeft === 0
    ? new ApiError('phone_locked', error.status)
    : error;
}

function Resend({ phone, resendAt }: Props): ReactNode {
  const t = useT();
  const resend = useMutation({
    mutationFn: () => sendCode(phone),
    onSuccess: () => toast(t('onboarding.code.resent')),
  });
  if (useSecondsLeft(resendAt) > 0)
    return (
      <Countdown
        until={resendAt}
        label={(time) => t('onboarding.code.resendIn', { time })}
        weight="regular"
        color="muted"
        align="center"
      />
    );
  return (
    <>
      <ErrorBanner error={resend.error} />
      <Button variant="link" label={t('onboarding.code.resend')} busy={resend.isPending} onPress={resend.mutate} />
    </>
  );
}

export function CodeStep({
  Frame,
  phone,
  resendAt,
  children,
}: Props & { Frame: StepFrame; children?: ReactNode }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const demo = useDemoAccounts();
  const { control, submit, busy, error } = useCheckedForm({
    schema: verifyCode.body,
    defaultValues: { code: '' },
    toInput: ({ code }) => ({ phone, code, language }),
    errorFields: { wrong_code: 'code', phone_locked: 'code' },
    onSubmit: async (body) => signIn(await api(verifyCode, { body }).catch(tellLock)),
  });
  return (
    <Frame
      title={t('onboarding.code.title')}
      subtitle={t('onboarding.code.subtitle', { phone: format.phone(phone) })}
      footer={<Button label={t('onboarding.code.submit')} busy={busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="code"
        label={t('onboarding.code.label')}
        ltr
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        onChangeText={(typed) => compact(typed).length === SIGN_IN_CODE_LENGTH && submit()}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      {demo && <Banner message={t('onboarding.code.demo', { code: demo.code })} />}
      <Resend phone={phone} resendAt={resendAt} />
      {children}
    </Frame>
  );
}

export function CodeScreen(): ReactNode {
  const { sent } = useCodeRequest();
  return sent ? <CodeStep Frame={Screen} {...sent} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  code: { ...typeScale.hero, minHeight: sizes.control + space.md, textAlign: 'center', letterSpacing: space.sm },
});
