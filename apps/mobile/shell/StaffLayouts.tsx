import type { Role } from '@intercity/core/contract/call';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/lib/session/user';
import { homeOf } from '@/features/identity';
import { PlainStack } from './PlainStack';

function layoutFor(role: Role): () => ReactNode {
  return function StaffLayout(): ReactNode {
    const user = useUser();
    return user.roles.includes(role) ? <PlainStack /> : <Redirect href={homeOf(user)} />;
  };
}

export const CarrierLayout = layoutFor('carrier_staff');
export const AgencyLayout = layoutFor('agency_staff');
export const SupportLayout = layoutFor('support');
