import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { SheetBody, SheetWindow } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { closeSignIn } from '@/lib/session/sign-in-request';
import { useSession } from '@/lib/session/store';
import { DemoAccounts } from '../demo/DemoAccounts';
import { useCodeRequest } from './code-request';
import { CodeStep } from './CodeScreen';
import { NameStep } from './NameScreen';
import { PhoneStep } from './PhoneScreen';
import type { StepFrameProps } from './step-frame';

function SheetFrame({ title, subtitle, footer, children }: StepFrameProps): ReactNode {
  return (
    <SheetBody title={title} footer={footer} onClose={closeSignIn}>
      <Text color="muted">{subtitle}</Text>
      {children}
    </SheetBody>
  );
}

function NextStep(): ReactNode {
  const t = useT();
  const { tokens } = useSession();
  const { sent } = useCodeRequest();
  const [isCodeSent, setCodeSent] = useState(false);
  if (tokens) return <NameStep Frame={SheetFrame} />;
  if (isCodeSent && sent)
    return (
      <CodeStep Frame={SheetFrame} {...sent}>
        <Button variant="link" label={t('onboarding.code.otherNumber')} onPress={() => setCodeSent(false)} />
      </CodeStep>
    );
  return (
    <PhoneStep Frame={SheetFrame} title={t('onboarding.signInToGoOn')} onSent={() => setCodeSent(true)}>
      <DemoAccounts flat />
    </PhoneStep>
  );
}

/** The steps share one window: iOS cannot present a second while it dismisses the first. */
export function SignInSheet(): ReactNode {
  const t = useT();
  return (
    <SheetWindow title={t('onboarding.signIn')} onClose={closeSignIn}>
      <NextStep />
    </SheetWindow>
  );
}
