import type { Journey } from '@intercity/core/contract/journeys/journeys';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { journeyHref } from './hrefs';
import { journeySummary, journeyTitle } from './wording';

export function JourneyRow({ journey, flat }: { journey: Journey; flat?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Row
      flat={flat}
      icon={Route}
      tone="progress"
      title={t('journey.named', { towns: journeyTitle(journey, t, format) })}
      subtitle={journeySummary(journey, t, format)}
      onPress={() => router.push(journeyHref(journey.id))}
    />
  );
}
