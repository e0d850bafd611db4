import type { Manifest } from '@intercity/core/contract/transport/boarding';
import type { Presented } from '@intercity/core/rules/transport/offline-boarding';
import { useCallback, useEffect, useRef, useState } from 'react';
import { checkTicket, type TicketCheck } from './check-ticket';

interface Checker {
  check: TicketCheck | 'checking' | null;
  present: (presented: Presented) => void;
  next: () => void;
}

/** A camera reports one QR many times a second: the first is judged, and the rest are ignored until `next`. */
export function useTicketCheck(manifest: Manifest): Checker {
  const [check, setCheck] = useState<Checker['check']>(null);
  const isTaken = useRef(false);
  // On the web, the camera keeps the first callback that it was given.
  const latest = useRef(manifest);
  useEffect(() => {
    latest.current = manifest;
  }, [manifest]);

  const present = useCallback((presented: Presented): void => {
    if (isTaken.current) return;
    isTaken.current = true;
    setCheck('checking');
    void checkTicket(latest.current, presented).then(setCheck);
  }, []);
  const next = (): void => {
    isTaken.current = false;
    setCheck(null);
  };
  return { check, present, next };
}
