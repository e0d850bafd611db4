import type { Notice } from '../../identity';

export const supportReplied: Notice<{ preview: string }> = {
  key: 'support_replied',
  kind: 'support',
  text: {
    fr: ({ preview }) => ({ title: 'L’assistance vous a répondu', body: preview }),
    ar: ({ preview }) => ({ title: 'ردّ عليك فريق الدعم', body: preview }),
    en: ({ preview }) => ({ title: 'Support has replied', body: preview }),
  },
};

export const threadClosed: Notice<object> = {
  key: 'thread_closed',
  kind: 'support',
  text: {
    fr: () => ({
      title: 'Conversation fermée',
      body: 'Si votre question n’est pas réglée, écrivez-nous pour la rouvrir.',
    }),
    ar: () => ({ title: 'أُغلقت المحادثة', body: 'إن لم تُحلّ مشكلتك فاكتب فيها لتُفتح من جديد.' }),
    en: () => ({
      title: 'Conversation closed',
      body: 'If your question is not settled, write to us to open it again.',
    }),
  },
};
