import type { StaffLevel } from '@intercity/core/contract/common/call';
import type { Invitation, Member } from '@intercity/core/contract/identity/staff';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tokens';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { useInvitations, useStaff } from './queries';
import { InviteSheet, MemberSheet, WithdrawSheet } from './StaffSheets';

const TONES: Record<StaffLevel, Tone> = { manager: 'success', clerk: 'info', driver: 'neutral' };

function LevelPill({ level }: { level: StaffLevel }): ReactNode {
  const t = useT();
  return <Pill tone={TONES[level]} label={t(`company.levels.${level}`)} />;
}

function Members(): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const [opened, setOpened] = useState<Member>();
  return (
    <>
      <PagedList query={useStaff()} empty={null}>
        {(member) => (
          <Row
            title={
              member.id === user.id
                ? t('company.staff.you', { name: member.name })
                : member.name || t('company.staff.unnamed')
            }
            subtitle={format.phone(member.phone)}
            trailing={<LevelPill level={member.level} />}
            onPress={() => setOpened(member)}
          />
        )}
      </PagedList>
      {opened && <MemberSheet member={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

function Invitations(): ReactNode {
  const t = useT();
  const format = useFormat();
  const [opened, setOpened] = useState<Invitation>();
  return (
    <Section title={t('company.staff.invitations')}>
      <PagedList query={useInvitations()} empty={<Text color="muted">{t('company.staff.noInvitations')}</Text>}>
        {(invitation) => (
          <Row
            title={format.phone(invitation.phone)}
            subtitle={t('company.staff.until', {
              level: t(`company.levels.${invitation.level}`),
              day: format.dayMonth(invitation.expiresAt),
            })}
            onPress={() => setOpened(invitation)}
          />
        )}
      </PagedList>
      {opened && <WithdrawSheet invitation={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}

export function StaffScreen(): ReactNode {
  const t = useT();
  const [isInviting, setInviting] = useState(false);
  return (
    <Screen
      title={t('company.staff.title')}
      onRefresh={reloadScreen}
      footer={<Button icon={UserRoundPlus} label={t('company.staff.invite')} onPress={() => setInviting(true)} />}
    >
      <Members />
      <Invitations />
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
