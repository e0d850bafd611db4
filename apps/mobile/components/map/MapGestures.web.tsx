import { useRef, type PointerEvent, type ReactNode } from 'react';
import { TAP_SLOP, type MapGesturesProps } from './MapGestures.types';
import type { Pixel } from './viewport';

function pixelOf({ currentTarget, clientX, clientY }: PointerEvent): Pixel {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

const apart = (one: Pixel, other: Pixel): number => Math.hypot(one.x - other.x, one.y - other.y) || 1;
const between = (one: Pixel, other: Pixel): Pixel => ({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });

/** Pointer events do here what gesture-handler does on a phone, without its download. */
export function MapGestures({ label, canDrag, onMove, onTap, children }: MapGesturesProps): ReactNode {
  const fingers = useRef(new Map<number, Pixel>());
  const isTap = useRef(false);

  const begin = (event: PointerEvent): void => {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    isTap.current = fingers.current.set(event.pointerId, pixelOf(event)).size === 1;
  };
  const follow = (event: PointerEvent): void => {
    const [from, to] = [fingers.current.get(event.pointerId), pixelOf(event)];
    if (!from || (isTap.current && apart(from, to) <= TAP_SLOP)) return;
    isTap.current = false;
    const other = [...fingers.current.values()].find((finger) => finger !== from);
    fingers.current.set(event.pointerId, to);
    if (other)
      onMove({ from: between(from, other), to: between(to, other), factor: apart(to, other) / apart(from, other) });
    else if (canDrag) onMove({ from, to, factor: 1 });
  };
  const end = (event: PointerEvent): void => {
    if (fingers.current.delete(event.pointerId) && isTap.current && event.type === 'pointerup') onTap(pixelOf(event));
  };

  return (
    <div
      role="img"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, touchAction: canDrag ? 'none' : 'pan-y', userSelect: 'none' }}
      onPointerDown={begin}
      onPointerMove={follow}
      onPointerUp={end}
      onPointerCancel={end}
    >
      {children}
    </div>
  );
}
