import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';
import { colors, radius } from './tokens';

export function Toggle(props: ChoiceProps): ReactNode {
  const mark = (
    <View style={[styles.track, props.value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ChoiceRow {...props} role="switch" mark={mark} />;
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.muted },
  on: { justifyContent: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.surface },
});
