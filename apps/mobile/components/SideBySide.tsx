import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '@/lib/i18n/language';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { colors, radius, space, tones } from './tokens';
import { Touchable } from './Touchable';

/** Past this, a long word no longer fits a third of a narrow phone. */
const LARGEST_WORD_SCALE = 1.1;

export interface SideBySideRow<Item> {
  label: string;
  cell: (item: Item) => ReactNode;
  /** The ids of the items whose value is the best. Left out where no value is better than another. */
  best?: readonly string[];
}

interface Props<Item> {
  items: readonly Item[];
  rows: readonly SideBySideRow<Item>[];
  nameOf: (item: Item) => string;
  /** The top of an item's column, on ink. It stays in view. */
  head: (item: Item) => ReactNode;
  onOpen: (item: Item) => void;
  /** How the values are ranked, under the last row. */
  note?: string;
}

/** A cell's usual content: a figure or a few words, and a quieter note. */
export function CellText({ figure, words, note }: { figure?: string; words?: string; note?: string }): ReactNode {
  const line = { align: 'center', style: styles.line } as const;
  return (
    <>
      {figure !== undefined && (
        <Text {...line} variant="strong">
          {/* A unit may go to the next line, where the digits of a number may not. */}
          {figure.replace(/\u00a0(?!\d)/g, ' ')}
        </Text>
      )}
      {words !== undefined && (
        <Text {...line} variant="label" weight="semibold" maxFontSizeMultiplier={LARGEST_WORD_SCALE}>
          {words}
        </Text>
      )}
      {note !== undefined && (
        <Text {...line} variant="caption" color="mutedOnTint">
          {note}
        </Text>
      )}
    </>
  );
}

/**
 * Up to three things compared, for a `Screen` with `scroll={false}`. Each row's name stands above its values, which
 * leaves three readable columns on a narrow phone.
 */
export function SideBySide<Item extends { id: string }>({
  items,
  rows,
  nameOf,
  head,
  onOpen,
  note,
}: Props<Item>): ReactNode {
  const t = useT();
  return (
    <View style={styles.table}>
      <Inline gap="xs" align="stretch" style={styles.heads}>
        {items.map((item) => (
          <Touchable key={item.id} role="link" onPress={() => onOpen(item)} style={styles.head}>
            {head(item)}
          </Touchable>
        ))}
      </Inline>
      <ScrollView tabIndex={0} contentContainerStyle={styles.rows}>
        {rows.map(({ label, cell, best = [] }) => (
          <Stack key={label} role="group" aria-label={label} gap="xs">
            <Text variant="caption" weight="semibold" color="muted" style={styles.label}>
              {label}
            </Text>
            <Inline gap="xs" align="stretch">
              {items.map((item) => (
                <View key={item.id} style={[styles.cell, best.includes(item.id) && styles.best]}>
                  {cell(item)}
                  {best.includes(item.id) && (
                    <View
                      accessible
                      role="img"
                      aria-label={t('common.compare.best', { name: nameOf(item) })}
                      style={styles.tick}
                    >
                      <Icon of={CircleCheck} tone="success" size={16} />
                    </View>
                  )}
                </View>
              ))}
            </Inline>
          </Stack>
        ))}
        <Text variant="caption" color="muted" style={styles.label}>
          {t('common.compare.legend')} {note}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    marginHorizontal: -space.sm,
    backgroundColor: colors.surface,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  heads: { padding: space.sm, borderRadius: radius.card, backgroundColor: colors.ink },
  head: { flex: 1, justifyContent: 'flex-start', gap: space.xs, paddingVertical: space.xs },
  rows: { gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.md },
  label: { paddingHorizontal: space.xs },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.small,
    backgroundColor: colors.canvas,
  },
  line: { alignSelf: 'stretch' },
  best: { backgroundColor: tones.success.background },
  tick: { position: 'absolute', top: -6, end: 0, borderRadius: radius.pill, backgroundColor: colors.surface },
});
