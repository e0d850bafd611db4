import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import type { Glyph } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { useLanguage, useT } from '@/lib/i18n/language';
import { askToSignIn } from '@/lib/session/sign-in-request';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/translator';
import { chooseLanguage } from './choose-language';

interface Props {
  tab: 'bookings' | 'payments' | 'profile';
  icon: Glyph;
}

/** What a tab that needs an account shows to someone with none. */
export function VisitorTab({ tab, icon }: Props): ReactNode {
  const t = useT();
  const language = useLanguage();
  return (
    <Screen
      back={false}
      title={t(`common.tabs.${tab}`)}
      footer={<Button label={t('onboarding.signIn')} onPress={askToSignIn} />}
    >
      <Empty icon={icon} title={t(`onboarding.visitor.${tab}`)} message={t('onboarding.visitor.how')} />
      {tab === 'profile' && (
        <Section title={t('onboarding.language')}>
          <Segmented
            label={t('onboarding.language')}
            options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={language}
            onChange={chooseLanguage}
          />
        </Section>
      )}
    </Screen>
  );
}
