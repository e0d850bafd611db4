import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useT } from '@/lib/i18n/language';
import { ConfirmSheet } from './ConfirmSheet';

/** While `when` holds, leaving the screen by a link, a swipe or the system's button asks first. */
export function LeaveGuard({ when }: { when: boolean }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      visible={leaving !== null}
      danger
      title={t('common.leave.title')}
      confirmLabel={t('common.leave.confirm')}
      cancelLabel={t('common.leave.stay')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
