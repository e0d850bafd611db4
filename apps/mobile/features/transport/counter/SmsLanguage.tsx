import { language, type Language } from '@intercity/core/contract/common/fields';
import type { ReactNode } from 'react';
import { Stack } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { LANGUAGE_NAMES } from '@/locales/translator';

const OPTIONS = language.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SmsLanguage(choice: { value: Language; onChange: (language: Language) => void }): ReactNode {
  const t = useT();
  return (
    <Stack gap="xs">
      <Text variant="label" weight="semibold" color="mutedOnTint">
        {t('counter.sms.language')}
      </Text>
      <Segmented label={t('counter.sms.language')} options={OPTIONS} {...choice} />
    </Stack>
  );
}
