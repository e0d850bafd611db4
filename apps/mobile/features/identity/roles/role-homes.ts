import type { User } from '@intercity/core/contract/identity/accounts';
import type { Role } from '@intercity/core/contract/common/call';

export const AREAS = {
  traveller: '/traveller',
  carrier_staff: '/carrier',
  agency_staff: '/agency',
  support: '/support',
} as const satisfies Record<Role, string>;

export function staffRoles(user: User): Role[] {
  return user.roles.filter((role) => role !== 'traveller');
}

/** Staff start at their work. */
export function homeOf(user: User): (typeof AREAS)[Role] {
  return AREAS[staffRoles(user)[0] ?? 'traveller'];
}
