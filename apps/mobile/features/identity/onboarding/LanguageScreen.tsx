import type { Language } from '@intercity/core/contract/common/fields';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Hero } from '@/components/Hero';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/translator';
import { chooseLanguage } from './choose-language';
import { RoadScene } from './RoadScene';

async function choose(language: Language): Promise<void> {
  if (await chooseLanguage(language)) router.push('/phone');
}

export function LanguageScreen(): ReactNode {
  const t = useT();
  return (
    <Screen back={false}>
      <Hero lead={t('common.appName')} title={t('onboarding.tagline')}>
        <Text color="mutedOnInk">{t('onboarding.promise')}</Text>
        <RoadScene />
      </Hero>
      <Section title={t('onboarding.language')}>
        {LANGUAGES.map((language) => (
          <Row key={language} title={LANGUAGE_NAMES[language]} onPress={() => choose(language)} />
        ))}
      </Section>
    </Screen>
  );
}
