import { getMe, updateMe } from '@intercity/core/contract/identity/accounts';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { cacheAnswer } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import { signOut } from '@/lib/account/lifecycle';
import { saveUser } from '@/lib/session/store';
import type { StepFrame, StepFrameProps } from './step-frame';

export function NameStep({ Frame }: { Frame: StepFrame }): ReactNode {
  const t = useT();
  const { control, submit, busy, error } = useCheckedForm({
    schema: updateMe.body,
    defaultValues: { name: '' },
    onSubmit: async (body) => {
      const user = await api(updateMe, { body });
      cacheAnswer(getMe, {}, user);
      await saveUser(user);
    },
  });
  return (
    <Frame
      title={t('onboarding.name.title')}
      subtitle={t('onboarding.name.subtitle')}
      footer={<Button label={t('common.continue')} busy={busy} onPress={submit} />}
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
      <ErrorBanner error={error} />
    </Frame>
  );
}

function NameFrame(step: StepFrameProps): ReactNode {
  return <Screen {...step} back={() => void signOut()} />;
}

export function NameScreen(): ReactNode {
  return <NameStep Frame={NameFrame} />;
}
