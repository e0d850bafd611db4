import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/lib/i18n/language';
import { Direction } from './Direction';
import { OffInk } from './Hero';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { colors, radius, sizes, space } from './tokens';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Fixed under the title, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps its full height, so that it does not jump as its content changes. */
  tall?: boolean;
  children?: ReactNode;
}

export function Sheet({ visible, title, onClose, header, footer, tall, children }: Props): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.huge }, tall && styles.narrow]}
        />
        <Direction style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom + space.lg }]}>
          <OffInk>
            <View style={styles.handle} />
            <Stack gap="sm" style={styles.gutter}>
              <Inline>
                <Text role="heading" variant="heading" grow>
                  {title}
                </Text>
                <IconButton icon={X} variant="tint" label={t('common.close')} onPress={onClose} />
              </Inline>
              {header}
            </Stack>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.gutter, styles.content]}>
              {children}
            </ScrollView>
            {Boolean(footer) && (
              <Stack gap="sm" style={[styles.gutter, styles.footer]}>
                {footer}
              </Stack>
            )}
          </OffInk>
        </Direction>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  narrow: { flexGrow: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  gutter: { paddingHorizontal: space.xl },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.divider },
  content: { gap: space.lg, paddingVertical: space.md },
});
