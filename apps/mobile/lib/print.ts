import { printAsync } from 'expo-print';

/** The system's dialog, which can also save a PDF. On iOS, closing it rejects. */
export function printHtml(html: string): void {
  printAsync({ html }).catch(() => undefined);
}
