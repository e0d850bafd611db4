import { getHandoverPhoto, type Handover, type Reading } from '@intercity/core/contract/rental/handover';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Inline, Stack } from '@/components/Layout';
import { PrivatePhoto } from '@/components/PrivatePhoto';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { kilometres } from '../terms/term-words';
import { eighths, Extras } from './Extras';
import { useHandover } from './queries';

function ReadingLines({ rentalId, title, reading }: { rentalId: string; title: string; reading: Reading }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { at, odometerKm, fuelEighths, photos, note } = reading;
  return (
    <Stack gap="xs" role="group" aria-label={title}>
      <Inline wrap justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text color="mutedOnTint">{format.dayTime(at)}</Text>
      </Inline>
      {odometerKm !== null && (
        <KeyValue label={t('rental.handover.odometer')} value={kilometres(odometerKm, t, format)} />
      )}
      {fuelEighths !== null && <KeyValue label={t('rental.handover.fuel')} value={eighths(fuelEighths, format)} />}
      {note !== '' && <Text userText>{note}</Text>}
      {photos.length > 0 && (
        <Inline wrap>
          {photos.map((photoId, index) => (
            <PrivatePhoto
              small
              key={photoId}
              call={getHandoverPhoto}
              params={{ id: rentalId, photoId }}
              label={t('rental.vehicle.photo', { number: index + 1, total: photos.length })}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

/** The pick-up, the return and its extras, as far as they have happened. */
export function HandoverRecord({ rentalId, handover }: { rentalId: string; handover: Handover }): ReactNode {
  const t = useT();
  const { pickedUp, returned, extras } = handover;
  if (!pickedUp) return null;
  return (
    <Section title={t('rental.handover.title')}>
      {returned && (
        <Card>
          <Extras extras={extras} />
        </Card>
      )}
      <Card>
        <ReadingLines rentalId={rentalId} title={t('rental.period.pickup')} reading={pickedUp} />
        {returned && <Divider />}
        {returned && <ReadingLines rentalId={rentalId} title={t('rental.period.return')} reading={returned} />}
      </Card>
    </Section>
  );
}

/** For support, who read a rental's handover without the rental itself. */
export function RentalHandover({ rentalId }: { rentalId: string }): ReactNode {
  return (
    <QueryView query={useHandover(rentalId)}>
      {(handover) => <HandoverRecord rentalId={rentalId} handover={handover} />}
    </QueryView>
  );
}
