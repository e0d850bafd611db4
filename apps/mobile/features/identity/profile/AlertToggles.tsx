import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Toggle } from '@/components/Toggle';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { useAccountUpdate } from './queries';

const KINDS = ['trip', 'rental', 'promo'] as const;

export function AlertToggles(): ReactNode {
  const t = useT();
  const update = useAccountUpdate();
  const chosen = { ...useUser().notifPrefs, ...(update.isPending && update.variables.body.notifPrefs) };
  return (
    <Card>
      {KINDS.map((kind) => (
        <Toggle
          key={kind}
          label={t(`profile.alerts.${kind}`)}
          hint={t(`profile.alerts.${kind}Hint`)}
          value={chosen[kind]}
          onChange={(isOn) => update.mutate({ body: { notifPrefs: { [kind]: isOn } } })}
        />
      ))}
      <ErrorBanner error={update.error} />
    </Card>
  );
}
