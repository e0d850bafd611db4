import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PANES, type DeskSection } from '@/components/desk';
import { Icon, IconTile } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';

const TRAVELLING: DeskSection = { href: '/traveller', label: 'company.desk.travel', icon: Luggage };

function SectionLink({ section, isCurrent }: { section: DeskSection; isCurrent?: boolean }): ReactNode {
  const t = useT();
  const tone = isCurrent ? 'success' : undefined;
  return (
    <Touchable
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => router.dismissTo(section.href)}
      style={[styles.link, isCurrent && styles.current]}
    >
      <Icon of={section.icon} color="mutedOnTint" tone={tone} size={18} />
      <Text grow weight={isCurrent ? 'semibold' : 'regular'} tone={tone}>
        {t(section.label)}
      </Text>
    </Touchable>
  );
}

export function SideNavigation({ sections, current }: { sections: DeskSection[]; current?: DeskSection }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { name, level, employer } = useUser();
  return (
    <View role="navigation" style={styles.side}>
      <Inline gap="md" style={styles.head}>
        {employer ? <Logo of={employer} /> : <IconTile of={Headset} tone="success" />}
        <Text variant="strong" grow>
          {employer ? format.company(employer) : 'Intercity'}
        </Text>
      </Inline>
      <ScrollView contentContainerStyle={styles.links}>
        {sections.map((section) => (
          <SectionLink key={section.href} section={section} isCurrent={section === current} />
        ))}
      </ScrollView>
      <View style={[styles.links, styles.foot]}>
        <Stack gap="none" style={styles.user}>
          <Text weight="semibold" userText>
            {name}
          </Text>
          <Text variant="label" color="muted">
            {t(level ? `company.levels.${level}` : 'common.roles.support')}
          </Text>
        </Stack>
        <SectionLink section={TRAVELLING} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: {
    width: '18%',
    minWidth: PANES.side,
    maxWidth: 260,
    backgroundColor: colors.surface,
    borderEndWidth: 1,
    borderColor: colors.track,
  },
  head: { padding: space.lg, borderBottomWidth: 1, borderColor: colors.track },
  links: { gap: 2, padding: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  current: { backgroundColor: tones.success.background },
  foot: { borderTopWidth: 1, borderColor: colors.track },
  user: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
