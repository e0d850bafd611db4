import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDirection } from '@/lib/i18n/language';

interface Props {
  /** The language's direction unless given. `ltr` keeps a seat map, a map or a QR code from being mirrored. */
  value?: 'ltr' | 'rtl';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Sets the direction by layout, since `I18nManager` needs a restart on a phone and does nothing on the web. */
export function Direction({ value, style, children }: Props): ReactNode {
  const languageDirection = useDirection();
  const direction = value ?? languageDirection;
  const props = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...props}>{children}</View>;
}
