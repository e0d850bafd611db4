import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { errorMessage } from '@/lib/api/error-message';
import { useT } from '@/lib/i18n/language';
import { Empty } from './Empty';
import { SkeletonCards } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  /** Shown in place of the content when `isEmpty`, which by default looks for an empty `items`. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

function hasNoItems(data: unknown): boolean {
  const items = data instanceof Object && 'items' in data ? data.items : data;
  return Array.isArray(items) && items.length === 0;
}

/** The four states of whatever loads. What has loaded stays on screen when a later refresh fails. */
export function QueryView<Data>({ query, skeleton, empty, isEmpty = hasNoItems, children }: Props<Data>): ReactNode {
  const t = useT();
  if (query.data !== undefined) return empty !== undefined && isEmpty(query.data) ? empty : children(query.data);
  if (!query.error) return skeleton ?? <SkeletonCards />;
  return (
    <Empty
      icon={CloudOff}
      tone="danger"
      title={t('common.loadFailed')}
      message={errorMessage(query.error, t)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
