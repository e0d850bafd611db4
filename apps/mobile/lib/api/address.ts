/** The emulator's or phone's way to the API, fixed when the app is bundled. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/$/, '');
