import { LAYOUT_TEMPLATES } from '@intercity/core/rules/transport/layout-templates';
import { seatCodes, type Layout } from '@intercity/core/rules/transport/seats';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { FieldNote } from '@/components/FieldNote';
import { Inline } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { SeatGrid } from '../../seats/SeatGrid';
import { useT } from '@/lib/i18n/language';
import { toggled } from '../../staff/toggled';

interface Props {
  value: Layout;
  soldSeats: string[];
  error?: string;
  onChange: (layout: Layout) => void;
}

export function LayoutEditor({ value, soldSeats, error, onChange }: Props): ReactNode {
  const t = useT();
  const sizeOf = (layout: Layout): string => t('common.seats', { count: seatCodes(layout).length });
  return (
    <Section title={t('carrier.layout.title')} action={<Text variant="strong">{sizeOf(value)}</Text>}>
      <Inline wrap>
        {Object.entries(LAYOUT_TEMPLATES).map(([name, template]) => (
          <Chip
            key={name}
            label={sizeOf(template)}
            selected={template.rows === value.rows && template.cols === value.cols}
            onPress={() => onChange(template)}
          />
        ))}
      </Inline>
      <FieldNote error={error} hint={t('carrier.layout.hint')} />
      <SeatGrid
        editable
        layout={value}
        lookOf={(code) => (soldSeats.includes(code) ? 'taken' : 'free')}
        onPress={(code) => onChange({ ...value, blocked: toggled(value.blocked, code) })}
      />
    </Section>
  );
}
