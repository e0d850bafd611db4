import type { Call, Role, StaffLevel } from '../../contract/common/call';

/** Each may do all that those before it may. */
export const STAFF_LEVELS = ['driver', 'clerk', 'manager'] as const satisfies StaffLevel[];

type Guarded = Pick<Call, 'access' | 'level'>;

export interface Standing {
  roles: readonly Role[];
  level?: StaffLevel | null;
}

/** This level and those above it. */
export function levelsFrom(least: StaffLevel): StaffLevel[] {
  return STAFF_LEVELS.slice(STAFF_LEVELS.indexOf(least));
}

/** A call that names no level is for managers, so that forgetting one opens nothing. */
export function leastLevel(call: Guarded): StaffLevel {
  return call.level ?? 'manager';
}

/** Staff whom a phone stored before there were levels have none, and are managers. */
export function hasLevelFor({ level }: Standing, call: Guarded): boolean {
  return levelsFrom(leastLevel(call)).includes(level ?? 'manager');
}

export function isCompanyRole(role: Role): boolean {
  return role === 'carrier_staff' || role === 'agency_staff';
}

/** Whether a signed-in user may make a call. The server enforces it, and the app offers nothing else. */
export function mayCall(user: Standing, call: Guarded): boolean {
  if (typeof call.access === 'string') return true;
  return call.access.some((role) => user.roles.includes(role) && (!isCompanyRole(role) || hasLevelFor(user, call)));
}
