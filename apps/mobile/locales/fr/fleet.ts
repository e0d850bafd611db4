import type { fleet as english } from '../en/fleet';
import type { French } from '../types';

export const fleet: French<typeof english> = {
  photos: {
    take: 'Appareil photo',
    choose: 'Galerie',
    sending: 'Envoi : {{percent}} %',
    progress: 'Envoi de la photo',
    drop: 'Abandonner cette photo',
    numbered: 'Photo {{number}}',
    makeCover: '{{name}} : mettre en couverture',
    tooMany: 'Certaines photos n’ont pas été ajoutées. La limite est de {{max}}.',
    cameraOff: 'L’appareil photo est désactivé pour cette application. Vous pouvez choisir des photos dans la galerie.',
  },
};
