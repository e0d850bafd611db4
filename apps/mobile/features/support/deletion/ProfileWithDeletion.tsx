import type { ReactNode } from 'react';
import { ProfileScreen } from '@/features/identity';
import { DeleteAccount } from './DeleteAccount';

export function ProfileWithDeletion(): ReactNode {
  return <ProfileScreen deletion={<DeleteAccount />} />;
}
