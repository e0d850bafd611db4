import { getMe } from '@intercity/core/contract/accounts';
import { withdrawDeletion } from '@intercity/core/contract/deletion';
import { deletionDueAt } from '@intercity/core/rules/deletion';
import type { Instant } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { invalidate } from '@/lib/api/cache';
import { useApiMutation } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

export function PendingDeletion({ requestedAt }: { requestedAt: Instant }): ReactNode {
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
