import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { afterPaint } from './after-paint';
import { opacity, sizes } from './tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of whatever can be tapped: large enough for a thumb, and dimmed from the press until its work begins. */
export function Touchable({ style, disabled, onPress, ...props }: Props): ReactNode {
  const [isTapped, setTapped] = useState(false);
  const latest = useRef({ disabled, onPress });
  useLayoutEffect(() => {
    latest.current = { disabled, onPress };
  });
  const press = (): void => {
    setTapped(true);
    afterPaint(() => {
      setTapped(false);
      if (!latest.current.disabled) latest.current.onPress();
    });
  };
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        (pressed || isTapped) && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
