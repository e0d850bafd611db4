import type { Stop, Trip } from '@intercity/core/contract/transport/trips';
import { plusMinutes } from '@intercity/core/rules/time';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Checkbox } from '@/components/Checkbox';
import { Stack } from '@/components/Layout';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/lib/i18n/format';

interface Props {
  label: string;
  trip: Trip;
  /** Those on offer. */
  stops: Stop[];
  /** Given, it names the choice of no stop. */
  none?: string;
  /** A town. */
  value: string | undefined;
  onChange: (town: string | undefined) => void;
  grow?: boolean;
}

export function StopField({ label, trip, stops, none, value, onChange, grow }: Props): ReactNode {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const choose = (town?: string): void => {
    setOpen(false);
    onChange(town);
  };
  return (
    <>
      <PickerField
        label={label}
        icon={MapPin}
        grow={grow}
        text={value ? format.town(value) : none}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <Stack role="radiogroup" aria-label={label} gap="sm">
          {none !== undefined && <Checkbox radio label={none} value={!value} onChange={() => choose()} />}
          {stops.map(({ city, afterMin }) => (
            <Checkbox
              key={city}
              radio
              label={format.town(city)}
              hint={format.time(plusMinutes(expectedDeparture(trip), afterMin))}
              value={city === value}
              onChange={() => choose(city)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
