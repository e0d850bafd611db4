import type { ReactNode } from 'react';
import { Hero } from '@/components/Hero';
import { changePlan, usePlan } from '@/features/sales';
import { useT } from '@/lib/i18n/language';
import { openResults } from './links';
import { SuggestedRoutes } from './SuggestedRoutes';
import { TripQueryFields } from './TripQueryFields';

export function TripSearchForm(): ReactNode {
  const t = useT();
  const plan = usePlan();
  return (
    <>
      <Hero lead={t('search.form.lead')} title={t('search.form.title')}>
        <TripQueryFields draft={plan} onChange={changePlan} onSearch={openResults} />
      </Hero>
      <SuggestedRoutes />
    </>
  );
}
