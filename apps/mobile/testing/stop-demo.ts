import type { DemoServer } from '../../../e2e/support/demo-server';

export default function stopDemo(): Promise<void> {
  return (globalThis as unknown as { demo: DemoServer }).demo.stop();
}
