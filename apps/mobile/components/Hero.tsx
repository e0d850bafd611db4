import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';
import { colors, radius } from './tokens';

const OnInk = createContext(false);

/** Whether a control lies in a hero, where it takes light colours. */
export function useOnInk(): boolean {
  return use(OnInk);
}

/** For what a hero opens, such as a sheet, which is light again. */
export function OffInk({ children }: { children: ReactNode }): ReactNode {
  return <OnInk value={false}>{children}</OnInk>;
}

export function Hero({ lead, title, children }: { lead?: string; title?: string; children?: ReactNode }): ReactNode {
  return (
    <Stack style={styles.hero}>
      {Boolean(lead ?? title) && (
        <Stack gap="none">
          {Boolean(lead) && (
            <Text variant="label" color="mutedOnInk">
              {lead}
            </Text>
          )}
          {Boolean(title) && (
            <Text role="heading" aria-level={2} variant="hero" color="surface">
              {title}
            </Text>
          )}
        </Stack>
      )}
      <OnInk value>{children}</OnInk>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.ink, borderRadius: radius.hero, padding: 22 },
});
