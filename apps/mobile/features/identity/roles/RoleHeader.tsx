import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { IsSectionStart } from '@/components/desk';
import { Strip } from '@/components/Layout';
import { useT } from '@/lib/i18n/language';
import { useMay } from '@/lib/session/may';
import { useUser } from '@/lib/session/user';
import { InvitationCard } from '../company/InvitationCard';
import { COMPANY_SECTIONS } from '../company/sections';
import { RoleSwitch } from './RoleSwitch';

function CompanyLinks(): ReactNode {
  const t = useT();
  const may = useMay();
  const sections = COMPANY_SECTIONS.filter(({ needs }) => !needs || may(needs));
  if (sections.length === 0) return null;
  return (
    <Strip>
      {sections.map(({ href, label, icon }) => (
        <Chip key={href} icon={icon} label={t(label)} onPress={() => router.push(href)} />
      ))}
    </Strip>
  );
}

/** The top of a staff role's first screen. At a desk, the side navigation has the links. */
export function StaffHeader(): ReactNode {
  const t = useT();
  const { employer } = useUser();
  const isAtDesk = use(IsSectionStart);
  return (
    <>
      {!isAtDesk && <RoleSwitch />}
      {!isAtDesk && <CompanyLinks />}
      {employer?.isSuspended && (
        <Banner tone="warning" title={t('company.suspended.title')} message={t('company.suspended.message')} />
      )}
    </>
  );
}

/** The top of a traveller's Home: nothing, unless they work for a company or are invited to. */
export function TravellerHeader(): ReactNode {
  const { invitations } = useUser();
  return (
    <>
      <RoleSwitch />
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </>
  );
}
