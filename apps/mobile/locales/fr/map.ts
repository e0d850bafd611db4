import type { map as english } from '../en/map';
import type { French } from '../en/types';

export const map: French<typeof english> = {
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  credit: '© les contributeurs d’OpenStreetMap',
  metres: '{{metres}} m',
  km: '{{km}} km',
  near: 'À {{distance}} de « {{name}} »',
  at: 'À côté de « {{name}} »',
  noLandmark: 'Aucun lieu connu près du repère : décrivez bien l’endroit.',
  toldToDriver: 'Le chauffeur lira aussi : {{nearby}}',
  adjust: 'Touchez la carte pour déplacer le repère.',
  approximate: 'Votre téléphone ne donne qu’une position approximative. Touchez la carte là où vous habitez.',
};
