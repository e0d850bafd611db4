import type { StaffLevel } from '@intercity/core/contract/common/call';
import { companyName } from '@intercity/core/rules/identity/company-names';
import type { Notice } from '../notifications/notice';

export interface InvitationFacts {
  name: string;
  nameAr: string | null;
  level: StaffLevel;
}

const LEVELS = {
  fr: { manager: 'gérant', clerk: 'guichetier', driver: 'chauffeur' },
  ar: { manager: 'مدير', clerk: 'موظف شباك', driver: 'سائق' },
};

export const invited: Notice<InvitationFacts> = {
  key: 'staff_invited',
  kind: 'support',
  text: {
    fr: ({ name, level }) => ({
      title: 'Invitation à rejoindre une équipe',
      body: `${name} vous invite comme ${LEVELS.fr[level]}. Répondez sur l’accueil de l’application Intercity.`,
    }),
    ar: (facts) => ({
      title: 'دعوة للانضمام إلى فريق',
      body: `تدعوك ${companyName(facts, 'ar')} للعمل بصفة ${LEVELS.ar[facts.level]}. أجب من الصفحة الرئيسية للتطبيق.`,
    }),
    en: ({ name, level }) => ({
      title: 'An invitation to join a team',
      body: `${name} invites you as a ${level}. Answer on the Intercity app’s home screen.`,
    }),
  },
};
