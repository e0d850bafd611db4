import { sendPromotion } from '@intercity/core/contract/notifications';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toast';
import { useApiMutation } from '@/lib/api/hooks';
import { useCheckedForm } from '@/lib/form';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/translator';

export function PromotionScreen(): ReactNode {
  const t = useT();
  const promote = useApiMutation(sendPromotion);
  const { control, submit, busy, error, formState } = useCheckedForm({
    schema: sendPromotion.body,
    defaultValues: { ar: { title: '', body: '' }, fr: { title: '', body: '' }, en: { title: '', body: '' } },
    onSubmit: async (body) => {
      const { recipients } = await promote.mutateAsync({ body });
      toast(t('support.promotion.sent', { recipients }));
      goBack();
    },
  });
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('support.thread.send')} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('support.promotion.title')} subtitle={t('support.promotion.hint')} footer={footer}>
      <LeaveGuard when={formState.isDirty && !busy} />
      {LANGUAGES.map((code) => {
        const names = { language: LANGUAGE_NAMES[code] };
        return (
          <Card key={code}>
            <FormField
              control={control}
              name={`${code}.title`}
              label={t('support.promotion.heading', names)}
              ltr={code !== 'ar'}
            />
            <FormField
              control={control}
              name={`${code}.body`}
              label={t('support.promotion.body', names)}
              ltr={code !== 'ar'}
              multiline
            />
          </Card>
        );
      })}
    </Screen>
  );
}
