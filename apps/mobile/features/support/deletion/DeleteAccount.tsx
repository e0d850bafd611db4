import { getMe } from '@intercity/core/contract/identity/accounts';
import { requestDeletion, withdrawDeletion } from '@intercity/core/contract/support/deletion';
import { deletionDueAt } from '@intercity/core/rules/support/deletion';
import type { Instant } from '@intercity/core/rules/time';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Stack } from '@/components/Layout';
import { invalidate } from '@/lib/api/cache';
import { useApiMutation } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';

function PendingDeletion({ requestedAt }: { requestedAt: Instant }): ReactNode {
  const t = useT();
  const format = useFormat();
  const withdraw = useApiMutation(withdrawDeletion, { onSuccess: () => invalidate(getMe) });
  return (
    <Stack gap="sm">
      <Banner
        tone="warning"
        message={t('profile.deletion.pending', { date: format.date(deletionDueAt(requestedAt)) })}
      />
      <ErrorBanner error={withdraw.error} />
      <Button
        variant="secondary"
        label={t('profile.deletion.withdraw')}
        busy={withdraw.isPending}
        onPress={() => withdraw.mutate({})}
      />
    </Stack>
  );
}

/** The way to ask for deletion, or the request that is waiting and the way to withdraw it. */
export function DeleteAccount(): ReactNode {
  const t = useT();
  const { deletionRequestedAt } = useUser();
  const [isAsking, setAsking] = useState(false);
  const request = useApiMutation(requestDeletion, { onSuccess: () => invalidate(getMe).then(() => setAsking(false)) });
  if (deletionRequestedAt !== null) return <PendingDeletion requestedAt={deletionRequestedAt} />;
  return (
    <>
      <Button variant="dangerLink" label={t('profile.deletion.action')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t('profile.deletion.action')}
        message={`${t('profile.deletion.what')}\n\n${t('profile.deletion.orders')}`}
        confirmLabel={t('profile.deletion.confirm')}
        danger
        busy={request.isPending}
        error={request.error}
        onConfirm={() => request.mutate({})}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
