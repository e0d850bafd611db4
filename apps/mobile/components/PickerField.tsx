import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldNote } from './FieldNote';
import { useOnInk } from './Hero';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { colors, radius, space } from './tokens';
import { Touchable } from './Touchable';

export interface PickerLook {
  label: string;
  placeholder?: string;
  icon?: Glyph;
  error?: string;
  /** Shares a row equally with its siblings, and gives the icon's room to the text. */
  grow?: boolean;
}

interface Props extends PickerLook {
  /** The present choice, in words. */
  text?: string;
  /** Either it opens something, or an unseen control of the browser covers it. */
  onPress?: () => void;
  cover?: ReactNode;
}

/** A field whose value is chosen and not typed. */
export function PickerField({ label, placeholder, icon, error, grow, text, onPress, cover }: Props): ReactNode {
  const isOnInk = useOnInk();
  const quiet = isOnInk ? 'mutedOnInk' : 'muted';
  const shown = text ?? placeholder ?? '—';
  const look = [styles.box, isOnInk && styles.onInk, Boolean(error) && styles.invalid];
  const content = (
    <>
      {icon && !grow && <Icon of={icon} color={quiet} size={18} />}
      <Stack gap="none" grow>
        <Text variant="caption" color={quiet}>
          {label}
        </Text>
        <Text
          variant="control"
          weight={text ? 'semibold' : 'regular'}
          color={text ? (isOnInk ? 'surface' : 'ink') : quiet}
        >
          {shown}
        </Text>
      </Stack>
    </>
  );
  return (
    <Stack gap="xs" grow={grow}>
      {onPress ? (
        <Touchable aria-label={`${label}: ${shown}`} onPress={onPress} style={look}>
          {content}
        </Touchable>
      ) : (
        <View style={look}>
          {content}
          {cover}
        </View>
      )}
      <FieldNote error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onInk: { backgroundColor: colors.inkRaised, borderColor: colors.inkRaised },
  invalid: { borderColor: colors.danger },
});
