import type { FacetOption, FilterName, VehicleResults } from '@intercity/core/contract/rental/search';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';
import type { TextKey } from '@/locales/translator';

type Option = Omit<FacetOption, 'count'>;

/** An option in the filter sheet, under its filter's name. */
export function optionLabel(name: FilterName, { value, label, labelAr }: Option, t: Translate, format: Format): string {
  switch (name) {
    case 'type':
    case 'transmission':
    case 'fuel':
      return t(`rental.${name}.${value}` as TextKey);
    case 'make':
    case 'model':
      return label ?? value;
    case 'outOfTown':
    case 'offRoad':
    case 'unlimitedKm':
      return t(`rental.filters.${name}.${value === 'true'}`);
    case 'insurance':
    case 'fuelPolicy':
      return t(`rental.terms.${name}.${value}` as TextKey);
    case 'renterAge':
      return t('rental.terms.age', { age: value });
    case 'maxDeposit':
      return value === '0' ? t('rental.deposit.none') : format.money(value);
    case 'agency':
      return format.company({ name: label ?? t('rental.filters.name.agency'), nameAr: labelAr });
    case 'withDriver':
      return t(value === 'true' ? 'rental.withDriver' : 'rental.withoutDriver');
    case 'instantBooking':
      return t(value === 'true' ? 'rental.instant' : 'rental.filters.onRequest');
    case 'minKmPerDay':
    case 'minSeats':
    case 'minYear':
      return format.code(`${value}+`);
    case 'minRating':
      return format.code(`★ ${format.number(Number(value), 1)}+`);
    case 'minPrice':
    case 'maxPrice':
      return format.money(value);
  }
}

/** An active filter, where it stands alone. */
export function activeLabel(
  { name, value }: { name: FilterName; value: string },
  facets: VehicleResults['facets'] | undefined,
  t: Translate,
  format: Format,
): string {
  switch (name) {
    case 'minSeats':
      return t('rental.filters.minSeats', { seats: t('common.seats', { count: Number(value) }) });
    case 'minYear':
      return t('rental.filters.minYear', { year: value });
    case 'minPrice':
    case 'maxPrice':
      return t('rental.perDay', { amount: t(`rental.filters.${name}`, { amount: format.money(value) }) });
    case 'minKmPerDay':
    case 'renterAge':
    case 'fuelPolicy':
    case 'maxDeposit':
      return t('rental.filters.named', {
        name: t(`rental.filters.name.${name}`),
        value: optionLabel(name, { value }, t, format),
      });
    default:
      return optionLabel(name, facets?.[name].find((option) => option.value === value) ?? { value }, t, format);
  }
}
