import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError } from '@/lib/api/api-error';
import { restartHere } from '@/lib/restart';
import { QueryView } from './QueryView';

export interface OnDemand<Props> {
  (props: Props): ReactNode;
  preload: () => Promise<unknown>;
}

/** A browser never asks twice for a script that failed, so trying again reloads the page. */
const NOT_DOWNLOADED = { data: undefined, error: new ApiError('network'), refetch: restartHere };

/** A component that a browser downloads at its first use. React's own `lazy` would hold it back for 300 ms. */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): OnDemand<Props> {
  let loaded: { Part: ComponentType<Props> } | undefined;
  const preload = async (): Promise<typeof loaded> => (loaded ??= { Part: await load() });

  function Downloaded(props: Props): ReactNode {
    const [found, setFound] = useState(loaded);
    const [hasFailed, setFailed] = useState(false);
    useEffect(() => {
      if (!found) preload().then(setFound, () => setFailed(true));
    }, [found]);
    if (hasFailed) return <QueryView query={NOT_DOWNLOADED}>{() => null}</QueryView>;
    return found ? <found.Part {...props} /> : <View aria-busy />;
  }
  return Object.assign(Downloaded, { preload });
}
