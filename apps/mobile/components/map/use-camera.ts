import type { Point } from '@intercity/core/rules/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { afterMove, isInView, SCALE, toPixel, type Camera, type Move, type Size } from './viewport';

const GLIDE_MS = 300;
const CLEAR_OF_EDGE = 56;

interface Steering {
  camera: Camera;
  hasMoved: boolean;
  move: (step: Move) => void;
  glideTo: (target: Camera) => void;
}

/** The view, which is `first` until it is moved. */
export function useCamera(first: Camera, size: Size, focus: Point | undefined): Steering {
  const [moved, setMoved] = useState<Camera | null>(focus ? { centre: focus, pixelsPerDegree: SCALE.closeUp } : null);
  const frame = useRef(0);
  const camera = moved ?? first;

  const move = (step: Move): void => {
    cancelAnimationFrame(frame.current);
    setMoved((latest) => afterMove(latest ?? first, step, size));
  };

  const glideTo = (target: Camera): void => {
    const from = toPixel(target.centre, camera, size);
    const startedAt = Date.now();
    const step = (): void => {
      const share = 1 - (1 - Math.min(1, (Date.now() - startedAt) / GLIDE_MS)) ** 2;
      const to = { x: from.x + (size.width / 2 - from.x) * share, y: from.y + (size.height / 2 - from.y) * share };
      setMoved(
        afterMove(camera, { from, to, factor: (target.pixelsPerDegree / camera.pixelsPerDegree) ** share }, size),
      );
      if (share < 1) frame.current = requestAnimationFrame(step);
    };
    cancelAnimationFrame(frame.current);
    frame.current = requestAnimationFrame(step);
  };

  const closeInOn = useEffectEvent((centre: Point): void => {
    const isClose = camera.pixelsPerDegree >= SCALE.landmarks;
    if (size.width === 0 || (isClose && isInView(toPixel(centre, camera, size), size, CLEAR_OF_EDGE))) return;
    glideTo({ centre, pixelsPerDegree: isClose ? camera.pixelsPerDegree : SCALE.closeUp });
  });
  useEffect(() => {
    if (focus) closeInOn(focus);
  }, [focus]);
  useEffect(() => () => cancelAnimationFrame(frame.current), []);

  return { camera, hasMoved: moved !== null, move, glideTo };
}
