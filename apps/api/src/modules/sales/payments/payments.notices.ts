import type { Language } from '@intercity/core/contract/common/fields';
import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { RefundReason } from '@intercity/core/contract/sales/payments';
import type { Amount } from '@intercity/core/rules/money';
import { sayAmount, type Notice } from '../../identity';
import { saySubject } from '../orders/wording';

interface RefundFacts {
  subject: OrderSubject;
  amountMRU: Amount;
  reason: RefundReason;
}

const REASONS: Record<Language, Record<RefundReason, string>> = {
  fr: {
    traveller_cancelled: 'vous avez annulé',
    provider_cancelled: 'la compagnie a annulé',
    paid_too_late: 'le paiement est arrivé trop tard pour garder la réservation',
    paid_twice: 'la réservation était déjà payée',
    order_changed: 'la réservation a changé depuis ce paiement',
    cheaper_change: 'le nouveau trajet coûte moins cher',
    support: 'décision de l’assistance',
  },
  ar: {
    traveller_cancelled: 'ألغيت الحجز',
    provider_cancelled: 'ألغت الشركة الحجز',
    paid_too_late: 'وصل الدفع بعد فوات الحجز',
    paid_twice: 'كان الحجز مدفوعًا من قبل',
    order_changed: 'تغيّر الحجز بعد هذا الدفع',
    cheaper_change: 'الرحلة الجديدة أقل سعرًا',
    support: 'بقرار من فريق الدعم',
  },
  en: {
    traveller_cancelled: 'you cancelled',
    provider_cancelled: 'the company cancelled',
    paid_too_late: 'the payment came too late to keep the booking',
    paid_twice: 'the booking was already paid',
    order_changed: 'the booking changed after this payment',
    cheaper_change: 'the new trip costs less',
    support: 'decided by support',
  },
};

function refundNotice(
  key: string,
  wording: Record<Language, [title: string, outcome: (amount: string) => string]>,
): Notice<RefundFacts> {
  const text = (language: Language) => (facts: RefundFacts) => ({
    title: wording[language][0],
    body: `${saySubject(facts.subject, language)} (${REASONS[language][facts.reason]}). ${wording[language][1](sayAmount(facts.amountMRU, language))}`,
  });
  return { key, kind: 'support', text: { fr: text('fr'), ar: text('ar'), en: text('en') } };
}

export const refundOwed = refundNotice('refund_owed', {
  fr: ['Remboursement en cours', (amount) => `${amount} seront versés sur votre portefeuille.`],
  ar: ['استرداد قيد التنفيذ', (amount) => `سيُعاد مبلغ ${amount} إلى محفظتك.`],
  en: ['Refund on its way', (amount) => `${amount} will be paid to your wallet.`],
});

export const refundPaid = refundNotice('refund_paid', {
  fr: ['Remboursement versé', (amount) => `${amount} ont été versés sur votre portefeuille.`],
  ar: ['تم الاسترداد', (amount) => `أُعيد مبلغ ${amount} إلى محفظتك.`],
  en: ['Refund paid', (amount) => `${amount} was paid to your wallet.`],
});
