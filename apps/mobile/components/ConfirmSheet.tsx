import type { ReactNode } from 'react';
import { useT } from '@/lib/i18n/language';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}: Props): ReactNode {
  const t = useT();
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.notNow')} variant="secondary" onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {Boolean(message) && <Text color="mutedOnTint">{message}</Text>}
      {children}
    </Sheet>
  );
}
