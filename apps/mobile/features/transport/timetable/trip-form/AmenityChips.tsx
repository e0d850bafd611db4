import { AMENITIES, type Trip } from '@intercity/core/contract/transport/trips';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Layout';
import { Section } from '@/components/Section';
import { useT } from '@/lib/i18n/language';
import { toggled } from '../../staff/toggled';

interface Props {
  value: Trip['amenities'];
  onChange: (amenities: Trip['amenities']) => void;
}

export function AmenityChips({ value, onChange }: Props): ReactNode {
  const t = useT();
  return (
    <Section title={t('carrier.form.amenities')}>
      <Inline wrap>
        {AMENITIES.map((amenity) => (
          <Chip
            key={amenity}
            label={t(`search.features.${amenity}`)}
            selected={value.includes(amenity)}
            onPress={() => onChange(toggled(value, amenity))}
          />
        ))}
      </Inline>
    </Section>
  );
}
