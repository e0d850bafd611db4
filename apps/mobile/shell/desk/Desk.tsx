import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsSectionStart, ListPane, PANES, useIsDesk, type DeskSection } from '@/components/desk';
import { Empty } from '@/components/Empty';
import { colors } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';
import { PlainStack } from '@/components/PlainStack';
import { SideNavigation } from './SideNavigation';

/** A screen that several sections open, or that none names, stays in the one that it was reached from. */
function useSection(sections: DeskSection[], path: string): DeskSection | undefined {
  const [last, setLast] = useState(sections[0]);
  const openers = sections.filter(({ opens }) => opens?.some((start) => path.startsWith(start)));
  const section =
    sections.find(({ href }) => href === path) ?? openers.find((each) => each === last) ?? openers[0] ?? last;
  if (section !== last) setLast(section);
  return section;
}

function NothingChosen({ icon }: Pick<DeskSection, 'icon'>): ReactNode {
  const t = useT();
  return (
    <View style={styles.nothing}>
      <Empty icon={icon} title={t('company.desk.choose')} message={t('company.desk.chooseHint')} />
    </View>
  );
}

/** The screens under one folder of routes: a stack on a phone, and panes in a wide window. A resize keeps what is typed. */
export function Desk({ folder, sections }: { folder: string; sections: DeskSection[] }): ReactNode {
  const isDesk = useIsDesk();
  const path = usePathname();
  const section = useSection(sections, path);
  const startedBy = (routeName: string): DeskSection | undefined =>
    sections.find(({ href }) => isDesk && href === `${folder}/${routeName}`.replace(/\/index$/, ''));
  return (
    <View style={styles.desk}>
      {isDesk && <SideNavigation sections={sections} current={section} />}
      {isDesk && section?.List && (
        <View style={styles.list}>
          <ListPane value={{ href: section.href, path }}>
            <IsSectionStart value>
              <section.List />
            </IsSectionStart>
          </ListPane>
        </View>
      )}
      <View style={styles.detail}>
        <PlainStack
          screenLayout={({ route, children }) => {
            const started = startedBy(route.name);
            if (started?.List) return <NothingChosen icon={started.icon} />;
            return <IsSectionStart value={started !== undefined}>{children}</IsSectionStart>;
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  list: { width: '31%', minWidth: PANES.list, maxWidth: 440, borderEndWidth: 1, borderColor: colors.track },
  detail: { flex: 1 },
  nothing: { flex: 1, justifyContent: 'center' },
});
