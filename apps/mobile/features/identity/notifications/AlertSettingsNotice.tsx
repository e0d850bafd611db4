import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useT } from '@/lib/i18n/language';
import { findAlertObstacle } from './push-gateway';

/** Leads to the phone's setting, and reads it again on the way back. */
export function AlertSettingsNotice(): ReactNode {
  const t = useT();
  const { data } = useQuery({ queryKey: ['alert settings'], queryFn: findAlertObstacle, staleTime: 0 });
  if (!data) return null;
  const { kind, open } = data;
  return (
    <Banner tone="warning" title={t(`alerts.${kind}`)} message={t(`alerts.${kind}Hint`)} onPress={() => void open()} />
  );
}
