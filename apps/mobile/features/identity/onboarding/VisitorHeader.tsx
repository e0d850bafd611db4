import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { askToSignIn } from '@/lib/session/sign-in-request';

/** The top of Home, for someone with no account. */
export function VisitorHeader(): ReactNode {
  const t = useT();
  return (
    <Inline wrap justify="space-between">
      <Text role="heading" variant="title">
        {t('onboarding.visitor.welcome')}
      </Text>
      <Button small variant="secondary" label={t('onboarding.signIn')} onPress={askToSignIn} />
    </Inline>
  );
}
