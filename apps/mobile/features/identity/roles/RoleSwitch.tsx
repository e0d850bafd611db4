import type { Role } from '@intercity/core/contract/common/call';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Segmented } from '@/components/Segmented';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { AREAS, staffRoles } from './role-homes';

/** Shown to staff only, on the first screen of each of their roles. */
export function RoleSwitch(): ReactNode {
  const t = useT();
  const path = usePathname();
  const roles: Role[] = ['traveller', ...staffRoles(useUser())];
  if (roles.length === 1) return null;
  return (
    <Segmented
      label={t('common.role')}
      options={roles.map((role) => ({ value: role, label: t(`common.roles.${role}`) }))}
      value={roles.find((role) => path.startsWith(AREAS[role])) ?? 'traveller'}
      onChange={(role) => router.replace(AREAS[role])}
    />
  );
}
