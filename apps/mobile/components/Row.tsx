import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, type Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { colors, radius, space, type Tone } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tone?: Tone;
  /** Stands at the end, before the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Without a card of its own, for use in a card or a sheet. */
  flat?: boolean;
}

export function Row({ title, subtitle, icon, tone, trailing, onPress, disabled, flat }: Props): ReactNode {
  const look = [styles.row, !flat && styles.card];
  const content = (
    <>
      {icon && <IconTile of={icon} tone={tone} />}
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={look}>
      {content}
      <Icon of={ChevronRight} color="muted" size={18} mirror />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  card: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
