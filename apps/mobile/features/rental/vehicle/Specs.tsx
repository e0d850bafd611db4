import type { Vehicle } from '@intercity/core/contract/rental/vehicles';
import Cog from 'lucide-react-native/icons/cog';
import Fuel from 'lucide-react-native/icons/fuel';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, IconTile, type Glyph } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { TYPE_ICONS } from './vehicle-icons';

interface Props {
  vehicle: Pick<Vehicle, 'type' | 'seats' | 'transmission' | 'fuel'>;
}

interface Fact {
  icon: Glyph;
  label: string;
}

function useSpecs({ vehicle }: Props): Fact[] {
  const t = useT();
  return [
    { icon: TYPE_ICONS[vehicle.type], label: t(`rental.type.${vehicle.type}`) },
    { icon: Users, label: t('common.seats', { count: vehicle.seats }) },
    { icon: Cog, label: t(`rental.transmission.${vehicle.transmission}`) },
    { icon: Fuel, label: t(`rental.fuel.${vehicle.fuel}`) },
  ];
}

export function FactLine({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Inline wrap gap="md" style={{ rowGap: 0 }}>
      {facts.map(({ icon, label }) => (
        <Inline key={label} gap="xs">
          <Icon of={icon} size={15} color="muted" />
          <Text variant="label" color="mutedOnTint">
            {label}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

/** Without the type, which the photo beside it shows. */
export function SpecLine(props: Props): ReactNode {
  return <FactLine facts={useSpecs(props).slice(1)} />;
}

export function SpecGrid(props: Props): ReactNode {
  return (
    <Card style={styles.grid}>
      {useSpecs(props).map(({ icon, label }) => (
        <Inline key={label} style={styles.cell}>
          <IconTile of={icon} size={36} />
          <Text weight="semibold">{label}</Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: '45%' },
});
