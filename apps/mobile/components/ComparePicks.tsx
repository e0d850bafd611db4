import Columns3 from 'lucide-react-native/icons/columns-3';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '@/lib/i18n/language';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';
import { toast } from './Toast';
import { Touchable } from './Touchable';

/** As many columns as a narrow phone can show. */
const MOST_PICKS = 3;

export interface ComparePicks {
  ids: string[];
  toggle: (id: string) => void;
  clear: () => void;
}

/** The results that are ticked for the side-by-side view. One that leaves the list is no longer picked. */
export function useComparePicks(listed: readonly { id: string }[]): ComparePicks {
  const t = useT();
  const [ticked, setTicked] = useState<string[]>([]);
  const ids = ticked.filter((id) => listed.some((item) => item.id === id));
  const toggle = (id: string): void => {
    if (ids.includes(id)) setTicked(ids.filter((other) => other !== id));
    else if (ids.length < MOST_PICKS) setTicked([...ids, id]);
    else toast(t('common.compare.most'), 'warning');
  };
  return { ids, toggle, clear: () => setTicked([]) };
}

/** The tick box on a result's card. */
export function CompareTick({ picks, id }: { picks: ComparePicks; id: string }): ReactNode {
  const t = useT();
  const isPicked = picks.ids.includes(id);
  return (
    <Touchable role="checkbox" aria-checked={isPicked} onPress={() => picks.toggle(id)} style={styles.tick}>
      <Text variant="label" weight="semibold" color={isPicked ? 'ink' : 'mutedOnTint'}>
        {t('common.compare.pick')}
      </Text>
      <Icon of={isPicked ? SquareCheck : Square} color={isPicked ? 'action' : 'muted'} />
    </Touchable>
  );
}

/** A screen's footer, while anything is picked. */
export function CompareBar({
  picks,
  label,
  onOpen,
}: {
  picks: ComparePicks;
  label: string;
  onOpen: () => void;
}): ReactNode {
  const t = useT();
  const isReady = picks.ids.length > 1;
  return (
    <Inline>
      <IconButton icon={X} variant="tint" label={t('common.compare.clear')} onPress={picks.clear} />
      <Button
        grow
        icon={Columns3}
        label={isReady ? label : t('common.compare.oneMore')}
        disabled={!isReady}
        onPress={onOpen}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ tick: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
