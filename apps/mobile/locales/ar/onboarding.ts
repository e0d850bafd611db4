import type { onboarding as english } from '../en/onboarding';
import type { Arabic } from '../types';

export const onboarding: Arabic<typeof english> = {
  tagline: 'مقاعد وسيارات في كل موريتانيا',
  promise: 'قارن بين شركات النقل، واختر مقعدك، وادفع من محفظتك.',
  language: 'اختر لغتك',
  phone: {
    title: 'ما رقم هاتفك؟',
    subtitle: 'سنرسل إليك رمز الدخول في رسالة نصية، دون كلمة مرور.',
    label: 'رقم الهاتف',
    hint: 'رقم أجنبي؟ ابدأ برمز بلده، مثل {{example}}.',
    submit: 'أرسل الرمز',
  },
  code: {
    title: 'أدخل الرمز',
    subtitle: 'أُرسل في رسالة نصية إلى {{phone}}',
    label: 'الرمز المكوّن من 6 أرقام',
    submit: 'تسجيل الدخول',
    resend: 'أرسل رمزًا جديدًا',
    resendIn: 'يمكنك طلب رمز جديد بعد {{time}}',
    resent: 'تم إرسال رمز جديد',
    demo: 'هذه نسخة تجريبية: الرمز هو {{code}}.',
  },
  name: {
    title: 'ما اسمك؟',
    subtitle: 'يظهر اسمك على تذاكرك وحجوزات التأجير.',
    label: 'الاسم الكامل',
  },
  ended: {
    account_deleted: 'تم حذف حسابك، ولم يبقَ شيء من بياناته على هذا الهاتف.',
    signed_out: 'تم تسجيل خروج هذا الهاتف عن بُعد، ومُسح كل ما كان محفوظًا فيه.',
  },
  demo: {
    banner: 'نسخة تجريبية',
    open: 'الحسابات والساعة',
    about: 'كل الشركات والحسابات هنا وهمية، ولا تُدفع أموال حقيقية. يُرفض رقم المحفظة المنتهي بصفر.',
    accounts: 'حسابات تجريبية',
    history: 'مسافر له رحلات سابقة',
    clock: 'تقديم الساعة',
  },
};
