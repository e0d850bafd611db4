import type { StaffLevel } from '@intercity/core/contract/common/call';
import { STAFF_LEVELS } from '@intercity/core/rules/identity/access';
import type { ReactNode } from 'react';
import { Checkbox } from '@/components/Checkbox';
import { Stack } from '@/components/Layout';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';

export function LevelChoice({
  value,
  onChange,
}: {
  value: StaffLevel;
  onChange: (level: StaffLevel) => void;
}): ReactNode {
  const t = useT();
  const kind = useUser().roles.includes('carrier_staff') ? 'carrier' : 'agency';
  return (
    <Stack role="radiogroup" aria-label={t('company.staff.level')}>
      {STAFF_LEVELS.map((level) => (
        <Checkbox
          key={level}
          radio
          label={t(`company.levels.${level}`)}
          hint={t(`company.duties.${kind}.${level}`)}
          value={level === value}
          onChange={() => onChange(level)}
        />
      ))}
    </Stack>
  );
}
