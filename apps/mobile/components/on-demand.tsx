import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export interface OnDemand<Props> {
  (props: Props): ReactNode;
  preload: () => Promise<unknown>;
}

/** A component that a browser downloads at its first use. React's own `lazy` would hold it back for 300 ms. */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): OnDemand<Props> {
  let loaded: { Part: ComponentType<Props> } | undefined;
  const preload = async (): Promise<typeof loaded> => (loaded ??= { Part: await load() });

  function Downloaded(props: Props): ReactNode {
    const [found, setFound] = useState(loaded);
    useEffect(() => {
      if (found) return;
      preload().then(setFound, (error: unknown) =>
        // Thrown while rendering, so that the error screen shows.
        setFound(() => {
          throw error;
        }),
      );
    }, [found]);
    return found && <found.Part {...props} />;
  }
  return Object.assign(Downloaded, { preload });
}
