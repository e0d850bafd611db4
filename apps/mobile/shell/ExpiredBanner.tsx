import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space, tones } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { askToSignIn } from '@/lib/session/sign-in-request';
import { useSession } from '@/lib/session/store';

export function ExpiredBanner(): ReactNode {
  const t = useT();
  const hasExpired = useSession(({ user, tokens }) => user !== null && tokens === null);
  if (!useOnline() || !hasExpired) return null;
  return (
    <Inline role="status" style={styles.banner}>
      <Text variant="label" tone="warning" grow>
        {t('onboarding.expired')}
      </Text>
      <Button small label={t('onboarding.signIn')} onPress={askToSignIn} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.xl, paddingVertical: space.sm, backgroundColor: tones.warning.background },
});
