import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { IconTile, type Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { space, type Tone } from './tokens';

interface Props {
  title: string;
  message?: string;
  icon?: Glyph;
  tone?: Tone;
  /** The next step. */
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function Empty({ title, message, icon = Inbox, tone = 'neutral', action }: Props): ReactNode {
  return (
    <Stack align="center" gap="lg" style={styles.empty}>
      <IconTile of={icon} tone={tone} size={56} />
      <Stack gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg } });
