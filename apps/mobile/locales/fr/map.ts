import type { map as english } from '../en/map';
import type { French } from '../types';

export const map: French<typeof english> = {
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  credit: '© les contributeurs d’OpenStreetMap',
  metres: '{{metres}} m',
  km: '{{km}} km',
  near: 'À {{distance}} de « {{name}} »',
  at: 'À côté de « {{name}} »',
  noLandmark: 'Aucun lieu connu à proximité',
  describe: 'Décrivez l’endroit pour le chauffeur.',
  adjust: 'Touchez la carte pour déplacer le repère.',
  approximate: 'Votre téléphone ne donne qu’une position approximative. Touchez la carte là où vous habitez.',
};
