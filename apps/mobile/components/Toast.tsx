import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Banner } from './Banner';
import { sizes, space, type Tone } from './tokens';

const SHOWN_MS = 4000;

const useToast = create<{ shown: { message: string; tone: Tone } | null }>(() => ({ shown: null }));

export function toast(message: string, tone: Tone = 'success'): void {
  useToast.setState({ shown: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const { shown } = useToast();
  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => useToast.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    shown && (
      <View style={styles.toast}>
        <Banner {...shown} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: space.md,
    pointerEvents: 'none',
  },
});
