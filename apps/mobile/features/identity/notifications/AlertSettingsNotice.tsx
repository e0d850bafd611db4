import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { useT } from '@/lib/i18n/language';

/** Leads to the phone's setting that keeps reminders away or makes them late, and reads it again on the way back. */
export function AlertSettingsNotice(): ReactNode {
  const t = useT();
  const { data } = useQuery({
    queryKey: ['alert settings'],
    queryFn: () => notifee.getNotificationSettings(),
    staleTime: 0,
  });
  const isOff = data?.authorizationStatus === AuthorizationStatus.DENIED;
  if (!isOff && data?.android.alarm !== AndroidNotificationSetting.DISABLED) return null;
  return (
    <Banner
      tone="warning"
      title={t(isOff ? 'alerts.off' : 'alerts.late')}
      message={t(isOff ? 'alerts.offHint' : 'alerts.lateHint')}
      onPress={() => void (isOff ? Linking.openSettings() : notifee.openAlarmPermissionSettings())}
    />
  );
}
