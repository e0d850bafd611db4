import { listStaffActions } from '@intercity/core/contract/sales/history';
import { useApiPages, type Paged } from '@/lib/api/hooks';

export function useStaffActions(id: string): Paged<typeof listStaffActions> {
  return useApiPages(listStaffActions, { params: { id }, query: {} }, { staleTime: 0 });
}
