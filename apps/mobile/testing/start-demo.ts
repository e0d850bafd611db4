import { startDemoServer } from '../../../e2e/support/demo-server';

export default async function startDemo(): Promise<void> {
  const demo = await startDemoServer('../..');
  Object.assign(globalThis, { demo });
  process.env.EXPO_PUBLIC_API_URL = demo.url;
  // Far from Nouakchott, so that any use of the phone's own zone shows.
  process.env.TZ = 'America/New_York';
}
