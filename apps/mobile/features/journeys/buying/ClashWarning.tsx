import { clashesOfNewLeg, type WantedLeg } from '@intercity/core/rules/journeys/clashes';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import type { Travellers } from '@/features/transport';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUserIfAny } from '@/lib/session/user';
import { useAgenda } from '../plans/agenda';
import { sayEffect } from '../plans/wording';

/** Before a seat is held: what this trip would make the traveller miss. A plain purchase loads nothing for it. */
export function ClashWarning({ leg, search }: { leg: WantedLeg; search: Travellers }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const source = search.replaces ?? search.from;
  const agenda = useAgenda({ passive: !useUserIfAny() || !source }).data;
  const effects = agenda ? clashesOfNewLeg(agenda, leg, source, now) : [];
  if (effects.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('journey.clash')}
      message={effects.map((effect) => sayEffect(effect, t, format)).join('\n')}
    />
  );
}
