export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  credit: '© OpenStreetMap contributors',
  metres: '{{metres}} m',
  km: '{{km}} km',
  near: '{{distance}} from {{name}}',
  at: 'Next to {{name}}',
  noLandmark: 'No known place is near the pin: describe it well.',
  toldToDriver: 'The driver will also read: {{nearby}}',
  adjust: 'Tap the map to move the pin.',
  approximate: 'Your phone gives only an approximate position. Tap the map where you live.',
};
