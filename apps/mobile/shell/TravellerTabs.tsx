import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, radius, sizes, space, tones } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { VisitorTab } from '@/features/identity/onboarding/VisitorTab';
import { useT } from '@/lib/i18n/language';
import { useUserIfAny } from '@/lib/session/user';

const TABS = [
  { name: 'index', label: 'home', icon: House },
  { name: 'bookings', label: 'bookings', icon: Ticket },
  { name: 'payments', label: 'payments', icon: Wallet },
  { name: 'help', label: 'help', icon: MessageCircle },
  { name: 'profile', label: 'profile', icon: UserRound },
] as const;

function TabBar({ active, onChoose }: { active?: string; onChoose: (name: string) => void }): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isActive = name === active;
          const color = isActive ? 'action' : 'muted';
          return (
            <Touchable key={name} role="tab" aria-selected={isActive} onPress={() => onChoose(name)} style={styles.tab}>
              <View style={[styles.mark, isActive && styles.active]}>
                <Icon of={icon} color={color} />
              </View>
              <Text
                variant="caption"
                weight={isActive ? 'semibold' : 'regular'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${label}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function Guard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const tab = TABS.find((each) => each.name === name);
  return useUserIfAny() || !tab || tab.name === 'index' || tab.name === 'help' ? (
    children
  ) : (
    <VisitorTab tab={tab.name} icon={tab.icon} />
  );
}

export function TravellerTabs(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <Guard name={route.name}>{children}</Guard>}
      tabBar={({ state, navigation }) => (
        <TabBar active={state.routes[state.index]?.name} onChoose={(name) => navigation.navigate(name)} />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.track },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  mark: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  active: { backgroundColor: tones.success.background },
});
