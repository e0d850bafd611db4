import { getMoney, getStatement, listTakings, type DayRange } from '@intercity/core/contract/sales/money';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { api } from '@/lib/api/client';
import { useApiPages, useApiQuery, type Paged, type Read } from '@/lib/api/hooks';
import { useLanguage } from '@/lib/i18n/language';
import { saveCsv } from './save-csv';

export function useMoney(period: DayRange): Read<typeof getMoney> {
  return useApiQuery(getMoney, { query: period }, { keepPrevious: true });
}

export function useTakings(period: DayRange): Paged<typeof listTakings> {
  return useApiPages(listTakings, { query: { ...period, limit: 10 } });
}

export function useStatementDownload(): UseMutationResult<void, Error, DayRange> {
  const lang = useLanguage();
  return useMutation({
    async mutationFn(period: DayRange) {
      const separator = getLocales()[0].decimalSeparator === ',' ? 'semicolon' : 'comma';
      const text = await api(getStatement, { query: { ...period, lang, separator } });
      // Decoding drops the byte order mark, by which Excel knows the encoding.
      await saveCsv(`intercity_${period.from}_${period.to}.csv`, text.replace(/^\uFEFF?/, '\uFEFF'));
    },
  });
}
