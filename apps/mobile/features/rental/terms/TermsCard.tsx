import type { RentedVehicle } from '@intercity/core/contract/rental/rentals';
import { lateHourPrice } from '@intercity/core/rules/rental/extras';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Icon, type Glyph } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { SHOWN_TERMS, TERM_ICONS, termWords, unitPrice } from './term-words';

interface LineProps {
  icon: Glyph;
  label: string;
  words?: string;
  note?: string;
  isBan?: boolean;
}

function TermLine({ icon, label, words, note, isBan }: LineProps): ReactNode {
  const t = useT();
  return (
    <Stack gap="none" role="group" aria-label={label}>
      <Inline>
        <Icon of={icon} color="muted" size={18} />
        <Text color="mutedOnTint">{label}</Text>
        <Text
          grow
          align="end"
          {...(words ? { weight: 'semibold' } : { color: 'muted' })}
          tone={isBan ? 'danger' : undefined}
        >
          {words ?? t('rental.terms.notStated')}
        </Text>
      </Inline>
      {note !== undefined && (
        <Text variant="caption" color="muted" align="end">
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function TermsCard({
  vehicle,
  withDriver,
}: {
  vehicle: Omit<RentedVehicle, 'plate'>;
  withDriver: boolean;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const lateHour = unitPrice(lateHourPrice(vehicle, withDriver), t, format);
  return (
    <Card>
      {SHOWN_TERMS.map((name) => (
        <TermLine
          key={name}
          icon={TERM_ICONS[name]}
          label={t(`rental.terms.name.${name}`)}
          isBan={vehicle.terms[name] === false}
          {...termWords(name, vehicle.terms, t, format)}
        />
      ))}
      <TermLine
        icon={Clock}
        label={t('rental.terms.name.late')}
        words={t('rental.terms.perHour', { amount: lateHour })}
      />
    </Card>
  );
}
