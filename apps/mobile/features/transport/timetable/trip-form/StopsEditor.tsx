import type { Stop } from '@intercity/core/contract/transport/trips';
import { instantAt, MINUTES_PER_HOUR, plusMinutes } from '@intercity/core/rules/time';
import { MAX_STOPS } from '@intercity/core/rules/transport/stops';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { FieldNote } from '@/components/FieldNote';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Section } from '@/components/Section';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { PairFares } from './PairFares';
import { listedStops, withStop } from './stop-drafts';
import { StopSheet } from './StopSheet';
import { servedFares, servedTowns, type TripDraft } from './trip-draft';
import { useBinding } from './use-binding';

const NEW_STOP: Stop = { city: '', afterMin: MINUTES_PER_HOUR, fareMRU: '', place: '', placeAr: '' };

/** The towns on the road, to untick or correct. */
export function StopsEditor({ control }: { control: Control<TripDraft> }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [edited, setEdited] = useState<Stop | null>(null);
  const { field, formState } = useController({ control, name: 'stops' });
  const fares = useBinding(control, 'fares');
  const [originCity, destCity, durationMin, fareMRU, day, time] = useWatch({
    control,
    name: ['originCity', 'destCity', 'durationMin', 'fareMRU', 'departAt', 'time'],
  });
  if (!originCity || !destCity || originCity === destCity) return null;

  const draft = { originCity, destCity, durationMin, fareMRU, stops: field.value, fares: fares.value };
  const departAt = instantAt(day, time);
  const listed = listedStops(draft);
  const served = listed.filter(({ isServed }) => isServed);
  const serve = (isServed: boolean, city?: string): void =>
    field.onChange(draft.stops.map((stop) => ((city ?? stop.city) === stop.city ? { ...stop, isServed } : stop)));

  // Refusals count the stops that are served.
  const problemWith = (stop: Stop): string | undefined => {
    const problems = formState.errors.stops?.[served.findIndex(({ city }) => city === stop.city)];
    if (problems?.afterMin) return t('carrier.stops.wrongTime');
    return problems?.fareMRU && stop.fareMRU ? t('carrier.stops.wrongFare') : problems?.city?.message;
  };
  const sayStop = (stop: Stop): string =>
    [
      format.time(plusMinutes(departAt, stop.afterMin)),
      stop.fareMRU && format.money(stop.fareMRU),
      format.stopPlace(stop.place, stop.placeAr),
    ]
      .filter(Boolean)
      .join(' · ');

  const tickAll = listed.length > 1 && (
    <Button
      small
      variant="link"
      label={t(served.length > 0 ? 'carrier.stops.none' : 'carrier.stops.all')}
      onPress={() => serve(served.length === 0)}
    />
  );
  return (
    <Section title={t('carrier.stops.title')} action={tickAll}>
      <Card gap="xs">
        <FieldNote
          hint={t(listed.length > 0 ? 'carrier.stops.hint' : 'carrier.stops.noTown')}
          error={served.length > MAX_STOPS ? t('carrier.stops.tooMany', { most: MAX_STOPS }) : undefined}
        />
        {listed.map((stop) => (
          <Stack key={stop.city} gap="none">
            <Inline gap="md">
              <Stack grow>
                <Checkbox
                  label={format.town(stop.city)}
                  hint={sayStop(stop)}
                  value={stop.isServed}
                  onChange={(isServed) => serve(isServed, stop.city)}
                />
              </Stack>
              <IconButton
                icon={Pencil}
                variant="tint"
                label={t('carrier.stops.edit', { town: format.town(stop.city) })}
                onPress={() => setEdited(stop)}
              />
            </Inline>
            <FieldNote error={problemWith(stop)} />
          </Stack>
        ))}
        <Button small variant="link" icon={Plus} label={t('carrier.stops.add')} onPress={() => setEdited(NEW_STOP)} />
        {served.length > 0 && (
          <PairFares towns={servedTowns(draft)} value={servedFares(draft)} onChange={fares.onChange} />
        )}
      </Card>
      {edited && (
        <StopSheet
          stop={edited}
          departAt={departAt}
          onSave={(stop) => {
            field.onChange(withStop(draft, stop));
            setEdited(null);
          }}
          onClose={() => setEdited(null)}
        />
      )}
    </Section>
  );
}
