import type { Manifest, Pickup } from '@intercity/core/contract/transport/boarding';
import { NOUAKCHOTT_DISTRICTS } from '@intercity/core/rules/towns';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { MapView } from '@/components/map/MapView';
import { useNearestLandmark } from '@/components/map/wording';
import { Text } from '@/components/Text';
import { CallRow } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';

const MAP_HEIGHT = 200;

function PickupCard({ pickup, trip }: { pickup: Pickup; trip: Manifest['trip'] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const district = NOUAKCHOTT_DISTRICTS.find(({ id }) => id === pickup.district);
  const place = district?.[language === 'ar' ? 'ar' : 'fr'] ?? format.town(trip.originCity);
  const nearby = useNearestLandmark(pickup);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading">{`${place} · ${format.seats(pickup.seats)}`}</Text>
        {nearby !== undefined && <Text variant="strong">{nearby}</Text>}
        {Boolean(pickup.note) && <Text userText>{pickup.note}</Text>}
        <Text selectable variant="label" color="muted">
          {format.code(`${pickup.lat.toFixed(5)}, ${pickup.lng.toFixed(5)}`)}
        </Text>
      </Stack>
      <MapView
        label={t('boarding.manifest.pickupMap', { place })}
        height={MAP_HEIGHT}
        fit={district && !nearby ? [pickup, district] : [pickup]}
        markers={[{ point: pickup, kind: 'pin' }]}
      />
      {pickup.phone && <CallRow flat name={pickup.name} phone={pickup.phone} />}
    </Card>
  );
}

export function PickupList({ manifest: { pickups, trip } }: { manifest: Manifest }): ReactNode {
  return pickups.map((pickup) => <PickupCard key={pickup.bookingId} pickup={pickup} trip={trip} />);
}
