import { useSegments } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, useState, type ReactNode, type Ref } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { IsSectionStart } from './desk';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ScrollListeners } from './in-view';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { colors, sizes, space } from './tokens';
import { Touchable } from './Touchable';

/** A browser's keyboard scrolls only what can take the focus, and some screens hold no control. */
const KEYBOARD_SCROLLING = Platform.select({ web: { tabIndex: 0 } as const });
const SCROLL_EVENT_MS = 100;

interface Props {
  title?: string;
  subtitle?: string;
  /** False on a tab or a role's first screen; a function replaces going back. */
  back?: boolean | (() => void);
  /** Stands at the end of the title's line. */
  action?: ReactNode;
  /** Puts the way back, the title and its action on one fixed line, where the content needs the height. */
  compact?: boolean;
  /** Has room for two columns at a desk. */
  wide?: boolean;
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False where the body is a list or a map that fills the screen and scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

function BackLink({ onPress }: { onPress: () => void }): ReactNode {
  const t = useT();
  return (
    <View style={styles.column}>
      <Touchable onPress={onPress} style={styles.back}>
        <Icon of={ChevronLeft} color="mutedOnTint" mirror />
        <Text variant="strong" color="mutedOnTint">
          {t('common.back')}
        </Text>
      </Touchable>
    </View>
  );
}

function TitleBar({ title, subtitle, action, onBack }: Props & { onBack: () => void }): ReactNode {
  const t = useT();
  return (
    <Inline gap="none" style={[styles.column, styles.bar]}>
      <IconButton icon={ChevronLeft} variant="plain" mirror label={t('common.back')} onPress={onBack} />
      <Stack gap="none" grow>
        <Text role="heading" variant="control" weight="bold">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {action}
    </Inline>
  );
}

export function Screen({
  title,
  subtitle,
  back: wayBack = true,
  action,
  compact,
  wide,
  footer,
  onRefresh,
  scroll = true,
  scrollRef,
  children,
}: Props): ReactNode {
  const segments: string[] = useSegments();
  const insets = useSafeAreaInsets();
  const back = !use(IsSectionStart) && wayBack;
  const [isRefreshing, setRefreshing] = useState(false);
  const [scrollListeners] = useState(() => new Set<() => void>());
  // The tab bar already keeps clear of the home bar.
  const paddingBottom = segments.includes('(tabs)') ? 0 : insets.bottom;

  const onBack = typeof back === 'function' ? back : goBack;
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  const body = (
    <Stack
      gap="lg"
      style={[
        styles.column,
        wide && !back && styles.wide,
        !back && styles.withoutBack,
        scroll ? styles.scrolled : styles.fill,
      ]}
    >
      {Boolean(title) && !compact && (
        <Inline>
          <Stack gap="none" grow>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {Boolean(subtitle) && <Text color="muted">{subtitle}</Text>}
          </Stack>
          {action}
        </Inline>
      )}
      {children}
    </Stack>
  );

  return (
    <View style={[styles.screen, !footer && { paddingBottom }]}>
      {compact ? (
        <TitleBar title={title} subtitle={subtitle} action={action} onBack={onBack} />
      ) : (
        back && <BackLink onPress={onBack} />
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          {...KEYBOARD_SCROLLING}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_EVENT_MS}
          onScroll={() => scrollListeners.forEach((listener) => listener())}
          refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        >
          <ScrollListeners value={scrollListeners}>{body}</ScrollListeners>
        </ScrollView>
      ) : (
        body
      )}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: paddingBottom + space.md }]}>
          <Stack gap="sm" style={styles.column}>
            {footer}
          </Stack>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', paddingHorizontal: space.xl },
  wide: { maxWidth: 2 * sizes.column },
  bar: { paddingHorizontal: space.xs, paddingVertical: space.xs },
  withoutBack: { paddingTop: space.lg },
  scrolled: { paddingBottom: space.xxl },
  fill: { flex: 1 },
  back: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', marginStart: -6, paddingEnd: space.lg },
  footer: { paddingTop: space.md, backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.track },
});
