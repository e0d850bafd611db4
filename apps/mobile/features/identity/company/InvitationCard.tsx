import type { ReceivedInvitation } from '@intercity/core/contract/identity/accounts';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useAcceptInvitation, useDeclineInvitation } from './queries';

export function InvitationCard({ invitation: { id, company, level } }: { invitation: ReceivedInvitation }): ReactNode {
  const t = useT();
  const format = useFormat();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  return (
    <Card>
      <Inline gap="md">
        <Logo of={company} />
        <Stack gap="none" grow>
          <Text variant="strong">{t('company.invitation.title', { company: format.company(company) })}</Text>
          <Text variant="label" color="muted">
            {t('company.invitation.as', { level: t(`company.levels.${level}`) })}
          </Text>
        </Stack>
      </Inline>
      <ErrorBanner error={accept.error ?? decline.error} />
      <Inline align="stretch">
        <Button
          small
          grow
          variant="secondary"
          label={t('company.invitation.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate({ params: { id } })}
        />
        <Button
          small
          grow
          label={t('company.invitation.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params: { id } })}
        />
      </Inline>
    </Card>
  );
}
