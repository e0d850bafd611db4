import type { Manifest } from '@intercity/core/contract/transport/boarding';
import type { Presented } from '@intercity/core/rules/transport/offline-boarding';
import { useCallback, useEffect, useRef, useState } from 'react';
import { checkTicket, judgeOnPhone, type TicketCheck } from './check-ticket';
import { undoBoarding, type PhoneScan } from './scan-queue';

/** A QR counts as still in view until the camera has gone this long without it. */
const IN_VIEW_MS = 5000;

interface Checker {
  check: TicketCheck | 'checking' | null;
  present: (presented: Presented) => void;
  next: () => void;
  undo: (scan: PhoneScan) => void;
  /** Given while the last QR is held back, since it would board those who were marked absent. */
  presentAgain?: () => void;
}

/** A camera reports one QR many times a second: the first is judged, and the rest are ignored until `next`. */
export function useTicketCheck(manifest: Manifest): Checker {
  const [check, setCheck] = useState<Checker['check']>(null);
  const [heldBack, setHeldBack] = useState<Presented | null>(null);
  const isTaken = useRef(false);
  const last = useRef({ qrToken: '', seenAt: 0, isHeldBack: false });
  // On the web, the camera keeps the first callback that it was given.
  const latest = useRef(manifest);
  useEffect(() => {
    latest.current = manifest;
  }, [manifest]);

  const judge = useCallback((presented: Presented): void => {
    isTaken.current = true;
    last.current = { qrToken: 'qrToken' in presented ? presented.qrToken : '', seenAt: Date.now(), isHeldBack: false };
    setHeldBack(null);
    setCheck('checking');
    void checkTicket(latest.current, presented).then(setCheck);
  }, []);

  const present = useCallback(
    (presented: Presented): void => {
      if (isTaken.current) return;
      const { qrToken, seenAt, isHeldBack } = last.current;
      const isStillInView = 'qrToken' in presented && presented.qrToken === qrToken && Date.now() - seenAt < IN_VIEW_MS;
      if (!isStillInView || !(isHeldBack || judgeOnPhone(latest.current, presented).result === 'boarded'))
        return judge(presented);
      last.current = { qrToken, seenAt: Date.now(), isHeldBack: true };
      if (!isHeldBack) setHeldBack(presented);
    },
    [judge],
  );

  return {
    check,
    present,
    presentAgain: heldBack ? () => judge(heldBack) : undefined,
    next() {
      isTaken.current = false;
      last.current.seenAt = Date.now();
      setCheck(null);
    },
    undo(scan) {
      void undoBoarding(manifest, scan);
      setCheck({ result: 'undone', bookingId: scan.bookingId, tickets: scan.tickets });
    },
  };
}
