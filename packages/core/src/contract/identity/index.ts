export { identityErrors } from './errors';
export { organization, organizationRating } from './organizations';
export { PHOTO_MEDIA_TYPE, photoQuery, storedPhoto } from './photos';
