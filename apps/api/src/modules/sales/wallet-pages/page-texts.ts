import type { Language } from '@intercity/core/contract/common/fields';
import type { WalletId } from '@intercity/core/contract/sales/payments';

const WALLET_NAMES: Record<WalletId, string> = { bankily: 'Bankily', masrvi: 'Masrvi', sedad: 'Sedad', click: 'Click' };

type Message = [title: string, body: string];

interface PageTexts {
  launch(wallet: string, amount: string): [...Message, button: string];
  unreachable(wallet: string): [...Message, button: string];
  closed: Message;
  back: Message;
}

export const walletName = (wallet: WalletId): string => WALLET_NAMES[wallet];

export const PAGE_TEXTS: Record<Language, PageTexts> = {
  fr: {
    launch: (wallet, amount) => [
      `Payer ${amount}`,
      `Le paiement se fait sur la page de ${wallet}.`,
      `Continuer vers ${wallet}`,
    ],
    unreachable: (wallet) => [
      `${wallet} ne répond pas`,
      'Cette page n’a rien débité. Réessayez, ou revenez à Intercity pour choisir un autre portefeuille.',
      'Réessayer',
    ],
    closed: ['Ce lien de paiement est fermé', 'Revenez à Intercity pour voir où en est votre réservation.'],
    back: [
      'Revenez à Intercity',
      'Vous pouvez fermer cette page. Le résultat s’affiche dans l’application dès que le portefeuille nous répond.',
    ],
  },
  ar: {
    launch: (wallet, amount) => [`دفع ${amount}`, `يتم الدفع على صفحة ${wallet}.`, `المتابعة إلى ${wallet}`],
    unreachable: (wallet) => [
      `محفظة ${wallet} لا تستجيب`,
      'لم تخصم هذه الصفحة أي مبلغ. أعد المحاولة، أو عُد إلى Intercity لاختيار محفظة أخرى.',
      'إعادة المحاولة',
    ],
    closed: ['رابط الدفع هذا مغلق', 'عُد إلى Intercity لمعرفة حالة حجزك.'],
    back: ['عُد إلى Intercity', 'يمكنك إغلاق هذه الصفحة. ستظهر النتيجة في التطبيق فور وصول ردّ المحفظة.'],
  },
  en: {
    launch: (wallet, amount) => [`Pay ${amount}`, `You pay on ${wallet}’s own page.`, `Continue to ${wallet}`],
    unreachable: (wallet) => [
      `${wallet} is not answering`,
      'This page took no money. Try again, or go back to Intercity to choose another wallet.',
      'Try again',
    ],
    closed: ['This payment link is closed', 'Go back to Intercity to see where your booking stands.'],
    back: ['Go back to Intercity', 'You can close this page. The app shows the result as soon as the wallet tells us.'],
  },
};
