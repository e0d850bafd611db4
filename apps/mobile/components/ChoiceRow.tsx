import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnInk } from './Hero';
import { Stack } from './Layout';
import { Text } from './Text';
import { space } from './tokens';
import { Touchable } from './Touchable';

export interface ChoiceProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled line that is on or off as a whole: the base of switches, checkboxes and radio buttons. */
export function ChoiceRow({
  role,
  mark,
  label,
  hint,
  value,
  onChange,
  disabled,
}: ChoiceProps & { role: 'switch' | 'checkbox' | 'radio'; mark: ReactNode }): ReactNode {
  const isOnInk = useOnInk();
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(role === 'radio' || !value)}
      style={styles.row}
    >
      <Stack gap="none" grow>
        <Text variant="strong" color={isOnInk ? 'surface' : 'ink'}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="label" color={isOnInk ? 'mutedOnInk' : 'muted'}>
            {hint}
          </Text>
        )}
      </Stack>
      {mark}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
