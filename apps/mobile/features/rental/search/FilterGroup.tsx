import type { FacetOption, FilterName, VehicleResults } from '@intercity/core/contract/rental/search';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon, type Glyph } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TEXT_SCALE } from '@/components/text-scale';
import { colors, radius, space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { optionLabel } from './option-label';
import { toggleFilter, type Chosen } from './route-search';

export interface Filtering {
  chosen: Chosen;
  facets: VehicleResults['facets'];
}

interface Props extends Filtering {
  name: FilterName;
  /** Narrows a long list. Chosen values show in any case. */
  shows?: (option: FacetOption) => boolean;
  /** Given, the options are tiles of equal width, this many to a row, in place of chips. */
  columns?: number;
  icons?: Record<string, Glyph>;
}

interface TileProps {
  label: string;
  count: number;
  icon?: Glyph;
  selected: boolean;
  disabled: boolean;
  columns: number;
  onPress: () => void;
}

function Tile({ label, count, icon, selected, columns, ...touch }: TileProps): ReactNode {
  const color = selected ? 'surface' : 'ink';
  const isLargeText = TEXT_SCALE * useWindowDimensions().fontScale > 1.1;
  const toARow = isLargeText ? Math.max(2, Math.ceil(columns / 2)) : columns;
  // With the gaps between them, one more tile cannot fit in the row.
  const flexBasis = `${100 / (toARow + 1)}%` as const;
  return (
    <Touchable
      {...touch}
      role="checkbox"
      aria-checked={selected}
      style={[styles.tile, { flexBasis }, selected && styles.chosen]}
    >
      {icon && <Icon of={icon} color={color} size={26} />}
      <Text weight="semibold" color={color} align="center">
        {label}
      </Text>
      <Text variant="caption" color={selected ? 'mutedOnInk' : 'muted'}>
        {count}
      </Text>
    </Touchable>
  );
}

/** One filter's options, each with the number of vehicles that it would give. */
export function FilterGroup({ name, chosen, facets, shows = () => true, columns, icons }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isChosen = ({ value }: FacetOption): boolean => chosen[name].includes(value);
  // A link may name a value that this town lacks; it must still show, to be removable.
  const missing = chosen[name].filter((value) => !facets[name].some((option) => option.value === value));
  const options = [...facets[name], ...missing.map((value) => ({ value, count: 0 }))].filter(
    (option) => isChosen(option) || shows(option),
  );
  const title = t(`rental.filters.name.${name}`);
  if (options.length === 0) return null;
  return (
    <Stack gap={columns ? 'sm' : 'xs'} role="group" aria-label={title}>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      <Inline wrap align="stretch" style={!columns && { rowGap: 0 }}>
        {options.map((option) => {
          const props = {
            label: optionLabel(name, option, t, format),
            count: option.count,
            icon: icons?.[option.value],
            selected: isChosen(option),
            disabled: option.count === 0 && !isChosen(option),
            onPress: () => toggleFilter(chosen, name, option.value, facets.model),
          };
          return columns ? (
            <Tile key={option.value} {...props} columns={columns} />
          ) : (
            <Chip key={option.value} {...props} />
          );
        })}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
});
