export { identityErrors } from './errors';
export { COMPANY_STAFF, organization, organizationBadge, organizationRating } from './organizations';
export { PHOTO_MEDIA_TYPE, photoQuery, storedPhoto } from './photos';
