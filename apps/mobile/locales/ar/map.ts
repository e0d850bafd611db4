import type { map as english } from '../en/map';
import type { Arabic } from '../en/types';

export const map: Arabic<typeof english> = {
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
  credit: '© مساهمو OpenStreetMap',
  metres: '{{metres}} م',
  km: '{{km}} كم',
  near: 'على بعد {{distance}} من {{name}}',
  at: 'بجوار {{name}}',
  noLandmark: 'لا يوجد مَعلم معروف قرب العلامة، فصف المكان جيدًا.',
  toldToDriver: 'سيقرأ السائق أيضًا: {{nearby}}',
  adjust: 'المس الخريطة لتحريك العلامة.',
  approximate: 'لا يعطي هاتفك إلا موقعًا تقريبيًا. المس مكان سكنك على الخريطة.',
};
