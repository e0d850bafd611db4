import type { Point } from '@intercity/core/rules/geo';
import { usualZone, withCorner } from '@intercity/core/rules/transport/pickup-zone';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldNote } from '@/components/FieldNote';
import { Inline } from '@/components/Layout';
import { MapView } from '@/components/map/MapView';
import { Toggle } from '@/components/Toggle';
import { useT } from '@/lib/i18n/language';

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
  const [earlier, setEarlier] = useState<Point[][]>([]);
  const redraw = (zone: Point[]): void => {
    setEarlier([value ?? [], ...earlier]);
    onChange(zone);
  };
  const undo = (): void => {
    setEarlier(earlier.slice(1));
    onChange(earlier[0] ?? []);
  };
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
            onPress={(point) => redraw(withCorner(value, point))}
          />
          <Inline justify="space-between" wrap>
            <Button
              small
              variant="link"
              label={t('carrier.zone.undo')}
              disabled={earlier.length === 0}
              onPress={undo}
            />
            <Button
              small
              variant="link"
              label={t('carrier.zone.clear')}
              disabled={value.length === 0}
              onPress={() => redraw([])}
            />
          </Inline>
          {children}
        </>
      )}
    </Card>
  );
}
