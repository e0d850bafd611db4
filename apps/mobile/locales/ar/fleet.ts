import type { fleet as english } from '../en/fleet';
import type { Arabic } from '../types';

export const fleet: Arabic<typeof english> = {
  photos: {
    take: 'الكاميرا',
    choose: 'المعرض',
    sending: 'جارٍ الإرسال: {{percent}}٪',
    progress: 'إرسال الصورة',
    drop: 'الاستغناء عن هذه الصورة',
    numbered: 'الصورة {{number}}',
    makeCover: '{{name}}: اجعلها صورة الغلاف',
    tooMany: 'لم تُضف بعض الصور. الحد الأقصى هو {{max}}.',
    cameraOff: 'الكاميرا معطّلة لهذا التطبيق. يمكنك اختيار الصور من المعرض.',
  },
};
