import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';
import { Icon } from './Icon';
import { colors, radius } from './tokens';

/** With `radio`, it is one choice among several. */
export function Checkbox({ radio, ...props }: ChoiceProps & { radio?: boolean }): ReactNode {
  const mark = (
    <View style={[styles.box, radio && styles.round, props.value && styles.checked]}>
      {props.value && <Icon of={Check} color="surface" size={16} />}
    </View>
  );
  return <ChoiceRow {...props} role={radio ? 'radio' : 'checkbox'} mark={mark} />;
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  round: { borderRadius: radius.pill },
  checked: { backgroundColor: colors.action, borderColor: colors.action },
});
