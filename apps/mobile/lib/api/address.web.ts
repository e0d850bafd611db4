/** The API serves the web build, so they share one origin. */
export const API_URL = window.location.origin;
