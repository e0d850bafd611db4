import type { ReactNode } from 'react';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack gap="sm">
      <Inline>
        <Text role="heading" aria-level={2} variant="control" weight="bold" grow>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Stack>
  );
}
