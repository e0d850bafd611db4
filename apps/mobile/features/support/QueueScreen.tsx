import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { RoleSwitch } from '@/features/shell/RoleSwitch';
import { useT } from '@/lib/i18n/language';

export function QueueScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('common.roles.support')} back={false}>
      <RoleSwitch />
    </Screen>
  );
}
