import { router } from 'expo-router';
import { use, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { ListPane, type Path } from './desk';
import { colors } from './tokens';

/** A card that opens its record. At a desk the record takes the place of the last one, and its card is marked. */
export function ListCard({
  href,
  style,
  ...card
}: Omit<ComponentProps<typeof Card>, 'onPress'> & { href: Path }): ReactNode {
  const pane = use(ListPane);
  const isOpen = `${pane?.path}/`.startsWith(`${href}/`);
  const open = (): void => (pane && pane.path !== pane.href ? router.replace(href) : router.push(href));
  return <Card {...card} onPress={open} style={[style, isOpen && styles.open]} />;
}

const styles = StyleSheet.create({ open: { boxShadow: `0 0 0 2px ${colors.ink}` } });
