import { getHandover } from '@intercity/core/contract/rental/handover';
import { useApiQuery, type Read } from '@/lib/api/hooks';

export function useHandover(id: string): Read<typeof getHandover> {
  return useApiQuery(getHandover, { params: { id } }, { follows: ['orders'] });
}
