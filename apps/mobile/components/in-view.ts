import { createContext, use, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Dimensions, type View } from 'react-native';

/** Called as the screen around them scrolls. */
export const ScrollListeners = createContext(new Set<() => void>());

interface Watched {
  ref: RefObject<View | null>;
  onLayout: () => void;
}

/** Whether a view has yet come above the window's lower edge, and the props which that view takes. */
export function useHasBeenInView(): [boolean, Watched] {
  const listeners = use(ScrollListeners);
  const ref = useRef<View>(null);
  const [hasBeenInView, setInView] = useState(false);
  const look = (): void =>
    ref.current?.measureInWindow((_x, top, width) => {
      // A covered screen has no size.
      if (width > 0 && top < Dimensions.get('window').height) setInView(true);
    });
  const onScroll = useEffectEvent(look);
  useEffect(() => {
    if (hasBeenInView) return;
    const listener = (): void => onScroll();
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [hasBeenInView, listeners]);
  return [hasBeenInView, { ref, onLayout: look }];
}
