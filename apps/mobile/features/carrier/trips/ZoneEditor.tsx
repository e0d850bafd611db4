import type { Point } from '@intercity/core/rules/geo';
import { NOUAKCHOTT_PICKUP_ZONE, townById } from '@intercity/core/rules/towns';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldNote } from '@/components/FieldNote';
import { Inline } from '@/components/Layout';
import { MapView } from '@/components/map/MapView';
import { Toggle } from '@/components/Toggle';
import { useT } from '@/lib/i18n/language';

const TOWN_RADIUS_DEGREES = 0.04;

/** Nouakchott's built-up area, or a square around another town's centre. */
export function usualZone(townId: string): Point[] {
  if (townId === 'nouakchott') return [...NOUAKCHOTT_PICKUP_ZONE];
  const { lat, lng } = townById(townId);
  return [
    { north: 1, east: -1 },
    { north: 1, east: 1 },
    { north: -1, east: 1 },
    { north: -1, east: -1 },
  ].map(({ north, east }) => ({ lat: lat + north * TOWN_RADIUS_DEGREES, lng: lng + east * TOWN_RADIUS_DEGREES }));
}

interface Props {
  townId: string;
  value: Point[] | null;
  hasError: boolean;
  onChange: (zone: Point[] | null) => void;
  /** The fee's field, shown with the map. */
  children: ReactNode;
}

export function ZoneEditor({ townId, value, hasError, onChange, children }: Props): ReactNode {
  const t = useT();
  // The view stays still while corners are added and removed.
  const [fit] = useState(() => [...usualZone(townId), ...(value ?? [])]);
  return (
    <Card>
      <Toggle
        label={t('carrier.zone.title')}
        value={value !== null}
        onChange={(isOffered) => onChange(isOffered ? usualZone(townId) : null)}
      />
      {value && (
        <>
          <FieldNote hint={t('carrier.zone.hint')} error={hasError ? t('carrier.zone.corners') : undefined} />
          <MapView
            label={t('carrier.zone.map')}
            fit={fit}
            zone={value.length >= 3 ? value : undefined}
            markers={value.map((point) => ({ point, kind: 'dot' }))}
            onPress={(point) => onChange([...value, point])}
          />
          <Inline justify="space-between" wrap>
            <Button small variant="link" label={t('carrier.zone.undo')} onPress={() => onChange(value.slice(0, -1))} />
            <Button small variant="link" label={t('carrier.zone.clear')} onPress={() => onChange([])} />
          </Inline>
          {children}
        </>
      )}
    </Card>
  );
}
