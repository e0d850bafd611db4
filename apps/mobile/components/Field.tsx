import { latinDigits } from '@intercity/core/rules/text';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useDirection } from '@/lib/i18n/language';
import { Direction } from './Direction';
import { FieldNote } from './FieldNote';
import { useOnInk } from './Hero';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { TEXT_SCALE } from './text-scale';
import { colors, radius, sizes, space, typeScale } from './tokens';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  icon?: Glyph;
  /** Inside the box, before and after the text. */
  prefix?: ReactNode;
  suffix?: string;
  /** For phone numbers and codes, which read left to right in every language. */
  ltr?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  icon,
  prefix,
  suffix,
  ltr,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...input
}: FieldProps): ReactNode {
  const languageDirection = useDirection();
  const isOnInk = useOnInk();
  const [isFocused, setFocused] = useState(false);
  const direction = ltr ? 'ltr' : languageDirection;
  // Groups of Arabic digits would run right to left, and read as another number.
  const holdsFigures = ltr || input.inputMode === 'numeric' || input.inputMode === 'decimal';
  const flow: TextStyle = {
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: ltr ? 'ltr' : undefined,
  };
  return (
    <Stack gap="xs">
      <Text variant="label" weight="semibold" color={isOnInk ? 'mutedOnInk' : 'mutedOnTint'}>
        {label}
      </Text>
      <Direction value={direction} style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon of={icon} color="muted" />}
        {prefix}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          {...input}
          onChangeText={(typed) => onChangeText?.(holdsFigures ? latinDigits(typed) : typed)}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, flow, input.multiline && styles.multiline, style]}
        />
        {Boolean(suffix) && <Text color="muted">{suffix}</Text>}
      </Direction>
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    fontSize: typeScale.control.fontSize * TEXT_SCALE,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
});
