import { sendPromotion, type PromotionTexts } from '@intercity/core/contract/identity/notifications';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toast';
import { useApiMutation } from '@/lib/api/hooks';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/translator';

export function PromotionScreen(): ReactNode {
  const t = useT();
  const [checked, setChecked] = useState<PromotionTexts | null>(null);
  const promote = useApiMutation(sendPromotion, {
    onSuccess: ({ recipients }) => {
      toast(t('support.promotion.sent', { recipients }));
      goBack();
    },
  });
  const { control, submit, formState } = useCheckedForm({
    schema: sendPromotion.body,
    defaultValues: { ar: { title: '', body: '' }, fr: { title: '', body: '' }, en: { title: '', body: '' } },
    onSubmit: (texts) => setChecked(texts),
  });
  const footer = <Button label={t('common.continue')} onPress={submit} />;
  return (
    <Screen title={t('support.promotion.title')} subtitle={t('support.promotion.hint')} footer={footer}>
      <LeaveGuard when={formState.isDirty && !promote.isPending} />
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
      {checked && (
        <ConfirmSheet
          visible
          title={t('support.promotion.title')}
          message={t('support.promotion.final')}
          confirmLabel={t('support.thread.send')}
          busy={promote.isPending}
          error={promote.error}
          onConfirm={() => promote.mutate({ body: checked })}
          onClose={() => setChecked(null)}
        />
      )}
    </Screen>
  );
}
