import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space, tones } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';

export function OfflineBanner(): ReactNode {
  const t = useT();
  if (useOnline()) return null;
  return (
    <Inline role="status" justify="center" style={styles.banner}>
      <Icon of={WifiOff} tone="warning" size={16} />
      <Text variant="label" tone="warning">
        {t('common.offline')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.xl, paddingVertical: space.sm, backgroundColor: tones.warning.background },
});
