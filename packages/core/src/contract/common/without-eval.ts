import * as z from 'zod';

/** For a page whose content security policy forbids the code that zod would generate. */
export function validateWithoutEval(): void {
  z.config({ jitless: true });
}
