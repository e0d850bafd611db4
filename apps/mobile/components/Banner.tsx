import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage } from '@/lib/api/error-message';
import { useT } from '@/lib/i18n/language';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { radius, space, tones, type Tone } from './tokens';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, Glyph> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  info: Info,
  progress: Clock,
  neutral: Info,
};

interface Props {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, message, onPress, children }: Props): ReactNode {
  const look = [styles.banner, { backgroundColor: tones[tone].background }];
  const content = (
    <>
      <Icon of={icon ?? ICONS[tone]} tone={tone} />
      <Stack gap="xs" grow>
        {Boolean(title) && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text tone={tone}>{message}</Text>}
        {children}
      </Stack>
    </>
  );
  if (!onPress)
    return (
      <View role={tone === 'danger' ? 'alert' : 'status'} style={look}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={look}>
      {content}
      <Icon of={ChevronRight} tone={tone} mirror />
    </Touchable>
  );
}

/** A failed call in the user's words, or nothing while there is no error. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const t = useT();
  return error ? <Banner tone="danger" message={errorMessage(error, t)} /> : null;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.card },
});
