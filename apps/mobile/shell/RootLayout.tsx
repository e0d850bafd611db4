import { QueryClientProvider } from '@tanstack/react-query';
import { LocaleProvider, SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Direction } from '@/components/Direction';
import { ToastHost } from '@/components/Toast';
import { colors } from '@/components/tokens';
import { DemoBanner } from '@/features/identity';
import { SignInHost } from '@/features/identity/onboarding/SignInHost';
import { useVisit } from '@/features/identity/onboarding/look-around';
import { queryClient } from '@/lib/api/cache';
import { startCrashReports } from '@/lib/account/crash-reports';
import { restoreDrafts } from '@/lib/forms/drafts';
import { restoreLanguage, useDirection } from '@/lib/i18n/language';
import { watchConnection } from '@/lib/api/online';
import { restoreSession } from '@/lib/account/lifecycle';
import { ExpiredBanner } from './ExpiredBanner';
import { Host } from './Host';
import { OfflineBanner } from './OfflineBanner';
import { PlainStack } from '../components/PlainStack';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

function useRestored(): boolean {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.allSettled([restoreSession(), restoreLanguage(), restoreDrafts(), useVisit.persist.rehydrate()]).then(
      () => {
        setRestored(true);
        void SplashScreen.hideAsync();
      },
    );
  }, []);
  return isRestored;
}

export function RootLayout(): ReactNode {
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const isRestored = useRestored();
  useEffect(watchConnection, []);
  if (!isRestored) return null;
  return (
    <Host>
      <QueryClientProvider client={queryClient}>
        <LocaleProvider direction={direction}>
          <StatusBar style="dark" />
          <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
            <Direction style={styles.page}>
              <DemoBanner />
              <OfflineBanner />
              <ExpiredBanner />
              <PlainStack />
              <SignInHost />
              <ToastHost />
            </Direction>
          </KeyboardAvoidingView>
        </LocaleProvider>
      </QueryClientProvider>
    </Host>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.canvas } });
