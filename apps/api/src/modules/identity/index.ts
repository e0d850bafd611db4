export { lockAccount, lockLiveAccount } from './accounts/account-lock.service';
export { callerOfSession, endAllSessions } from './accounts/sessions.service';
export { smsCodes } from './accounts/sign-in-codes.service';
export { readAccessToken } from './accounts/tokens';
export {
  changePhone,
  ensureUser,
  forgetDeletionRequest,
  noteDeletionRequest,
  readUser,
  setStaffRole,
  updateUser,
} from './accounts/users.service';
export { recordStaffAction } from './audit/audit.service';
export { identityModules } from './modules';
export type { Notice } from './notifications/notice';
export { notify, wordNotification } from './notifications/notify.service';
export { asSms, sayAmount, sayWhen } from './notifications/wording';
export {
  isSelling,
  organizationBadgeJson,
  organizationJson,
  organizationRatingJson,
  staffName,
} from './organizations/organization-sql';
export {
  areSelling,
  assertSelling,
  createOrganization,
  findNamesake,
  listOrganizations,
  setSuspended,
  staffIdsOf,
  updateOrganization,
  type StoredOrganization,
} from './organizations/organizations.service';
export { assertOwnPhotos, eraseUserPhotos, makePhotosPrivate, readPhoto, storePhoto } from './photos/photos.service';
export { ABROAD, OTHER, setSmsBudget, smsUsage } from './sms/budgets.service';
export { sendNews, sendWithinBudget } from './sms/sending.service';
