import type { Terms } from '@intercity/core/contract/rental/terms';
import { outingTo, type Outing } from '@intercity/core/rules/rental/destination';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import type { Tone } from '@/components/tokens';
import { TownField } from '@/components/TownField';
import { useFormat, type Format } from '@/lib/i18n/format';
import { useT, type Translate } from '@/lib/i18n/language';
import { kilometres } from './term-words';

interface FieldProps {
  /** Where the vehicle is collected. */
  city: string;
  value: string | undefined;
  onChange: (destination: string | undefined) => void;
}

export function DestinationField({ city, value, onChange }: FieldProps): ReactNode {
  const t = useT();
  return (
    <TownField
      icon={Flag}
      label={t('rental.destination.label')}
      placeholder={t('rental.destination.placeholder')}
      value={value && value !== city ? value : null}
      onChange={(town) => onChange(town === city ? undefined : town)}
      extraRows={(choose) =>
        value && <Row flat icon={House} title={t('rental.destination.none')} onPress={() => choose(city)} />
      }
    />
  );
}

export function roundTrip({ destination, km }: Outing, t: Translate, format: Format): string {
  return t('rental.destination.roundTrip', { town: format.town(destination), km: kilometres(km, t, format) });
}

function kmVerdict({ likelyExtra }: Outing, terms: Terms, t: Translate, format: Format): string {
  if (terms.kmPerDay === undefined) return t('rental.destination.kmNotStated');
  if (!likelyExtra) return t('rental.destination.kmIncluded');
  const km = kilometres(likelyExtra.quantity, t, format);
  return likelyExtra.amountMRU === null
    ? t('rental.destination.kmUnpriced', { km })
    : t('rental.destination.kmExtra', { km, amount: format.money(likelyExtra.amountMRU) });
}

export function outingTone({ isAllowed, likelyExtra }: Outing, terms: Terms): Tone {
  if (isAllowed === false) return 'danger';
  return isAllowed && !likelyExtra && terms.kmPerDay !== undefined ? 'success' : 'warning';
}

/** Whether the terms allow a destination, and what its kilometres would add. */
export function outingVerdict(outing: Outing, terms: Terms, t: Translate, format: Format): string {
  if (outing.isAllowed === false) return t('rental.destination.forbidden');
  const permission = t(outing.isAllowed ? 'rental.destination.allowed' : 'rental.destination.notStated');
  return `${permission} ${kmVerdict(outing, terms, t, format)}`;
}

interface NoteProps {
  destination: string | null | undefined;
  city: string;
  terms: Terms;
  days: number;
}

export function OutingNote({ destination, city, terms, days }: NoteProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const outing = outingTo(destination, { city, terms }, days);
  if (!outing) return null;
  return (
    <Banner
      icon={Flag}
      tone={outingTone(outing, terms)}
      title={roundTrip(outing, t, format)}
      message={outingVerdict(outing, terms, t, format)}
    />
  );
}
