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

interface WindowProps {
  title: string;
  onClose: () => void;
  /** Keeps its full height, so that it does not jump as its content changes. */
  tall?: boolean;
  children?: ReactNode;
}

interface BodyProps extends Omit<WindowProps, 'tall'> {
  /** Fixed under the title, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function SheetWindow({ title, onClose, tall, children }: WindowProps): ReactNode {
  const insets = useSafeAreaInsets();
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
            {children}
          </OffInk>
        </Direction>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function SheetBody({ title, onClose, header, footer, children }: BodyProps): ReactNode {
  const t = useT();
  return (
    <>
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
    </>
  );
}

export function Sheet({ visible, tall, ...body }: WindowProps & BodyProps & { visible: boolean }): ReactNode {
  if (!visible) return null;
  return (
    <SheetWindow title={body.title} tall={tall} onClose={body.onClose}>
      <SheetBody {...body} />
    </SheetWindow>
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
