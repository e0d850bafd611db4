import type { Call, Role } from '@intercity/core/contract/common/call';
import { editCompany } from '@intercity/core/contract/identity/company';
import { mayCall } from '@intercity/core/rules/identity/access';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import type { DeskSection } from '@/components/desk';
import { COMPANY_SECTIONS, homeOf } from '@/features/identity';
import { AGENCY_SECTIONS } from '@/features/rental';
import { SUPPORT_SECTIONS } from '@/features/support';
import { CARRIER_SECTIONS } from '@/features/transport';
import { useUser } from '@/lib/session/user';
import { Desk } from './desk/Desk';

const SECTIONS: Record<Role, DeskSection[]> = {
  traveller: [],
  carrier_staff: [...CARRIER_SECTIONS, ...COMPANY_SECTIONS],
  agency_staff: [...AGENCY_SECTIONS, ...COMPANY_SECTIONS],
  support: SUPPORT_SECTIONS,
};

function layoutOf(folder: string, admitted: Pick<Call, 'access' | 'level'>): () => ReactNode {
  return function StaffLayout(): ReactNode {
    const user = useUser();
    if (!mayCall(user, admitted)) return <Redirect href={homeOf(user)} />;
    const sections = user.roles.flatMap((role) => SECTIONS[role]).filter(({ needs }) => !needs || mayCall(user, needs));
    return <Desk folder={folder} sections={sections} />;
  };
}

export const CarrierLayout = layoutOf('/carrier', { access: ['carrier_staff'], level: 'driver' });
export const AgencyLayout = layoutOf('/agency', { access: ['agency_staff'], level: 'driver' });
export const SupportLayout = layoutOf('/support', { access: ['support'] });
export const CompanyLayout = layoutOf('/company', editCompany);
