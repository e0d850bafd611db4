export { identityErrors } from './errors';
export { COMPANY_STAFF, organization, organizationRating } from './organizations';
export { PHOTO_MEDIA_TYPE, photoQuery, storedPhoto } from './photos';
