import type { carrierErrors } from '@intercity/core/contract/errors/carrier';

export const carrierErrorTexts: Record<keyof typeof carrierErrors, string> = {
  towns_locked: 'لا يمكن تغيير المدينتين بعد بيع المقاعد. ألغِ هذه الرحلة وأنشئ أخرى.',
  seat_in_use: 'يجب أن يُبقي المخطط على المقاعد المبيعة أو المحجوزة: {{seats}}.',
};
