import type { Point } from '@intercity/core/rules/geo';
import { nearestLandmark } from '@intercity/core/rules/landmarks';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';

const STEP_METRES = 50;

/** Says "250 m" or "1.2 km". */
export function useDistance(): (metres: number) => string {
  const t = useT();
  const format = useFormat();
  return (metres) =>
    metres < 1000
      ? t('map.metres', { metres: format.number(metres) })
      : t('map.km', { km: format.number(metres / 1000, metres % 1000 === 0 ? 0 : 1) });
}

/** Says "250 m from Carrefour Madrid", or nothing where no landmark is near. */
export function useNearestLandmark(point: Point | null): string | undefined {
  const t = useT();
  const language = useLanguage();
  const distance = useDistance();
  const found = point && nearestLandmark(point);
  if (!found) return undefined;
  const name = found.landmark[language === 'ar' ? 'ar' : 'fr'];
  const metres = Math.round((found.km * 1000) / STEP_METRES) * STEP_METRES;
  return metres <= STEP_METRES ? t('map.at', { name }) : t('map.near', { name, distance: distance(metres) });
}
