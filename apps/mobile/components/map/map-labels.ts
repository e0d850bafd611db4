import type { Language } from '@intercity/core/contract/common/fields';
import type { Point } from '@intercity/core/rules/geo';
import { LANDMARKS, nearestLandmark, STREETS, type LandmarkKind } from '@intercity/core/rules/landmarks';
import { NOUAKCHOTT_DISTRICTS, TOWNS } from '@intercity/core/rules/towns';
import { boxAround, placeLabels, spotsAlong, spotsBeside, type Box, type Label, type Spot } from './label-layout';
import type { MapMarker } from './map-props';
import { MARKER_BOXES } from './MarkerShape';
import { isInView, SCALE, toPixel, type Camera, type Pixel, type Size } from './viewport';

/** `widest` is where a name breaks into lines. */
export const LETTERING = {
  marker: { fontSize: 12, widest: 250, padding: 8 },
  town: { fontSize: 12, widest: 110, padding: 0 },
  district: { fontSize: 13, widest: 110, padding: 0 },
  quarter: { fontSize: 12, widest: 90, padding: 0 },
  street: { fontSize: 11, widest: Infinity, padding: 0 },
  landmark: { fontSize: 11, widest: 96, padding: 0 },
};

export interface MapLabel extends Label {
  key: string;
  text: string;
  lettering: keyof typeof LETTERING;
  kind?: LandmarkKind;
}

const SYMBOL_SIZES: Partial<Record<MapLabel['lettering'], number>> = { town: 6, landmark: 18 };
export const LINE_HEIGHT = 1.3;
const LETTER_WIDTH = { latin: 0.6, arabic: 0.52 };

/** An estimate on the generous side, since measuring each name would take a second pass. */
function sizeOf(text: string, lettering: MapLabel['lettering']): Size {
  const { fontSize, widest, padding } = LETTERING[lettering];
  const letter = fontSize * LETTER_WIDTH[/[a-z]/i.test(text) ? 'latin' : 'arabic'];
  const lines: number[] = [];
  for (const { length } of text.split(' ')) {
    const joined = (lines.at(-1) ?? NaN) + (length + 1) * letter;
    if (joined <= widest) lines[lines.length - 1] = joined;
    else lines.push(length * letter);
  }
  return { width: Math.max(...lines) + letter + 2 * padding, height: lines.length * fontSize * LINE_HEIGHT + padding };
}

interface View {
  camera: Camera;
  size: Size;
  language: Language;
  markers: readonly MapMarker[];
  /** The buttons and the credit. */
  controls: Box[];
}

/** The names to show, clear of the markers, of the controls and of each other. */
export function labelsInView({ camera, size, language, markers, controls }: View): (MapLabel & { spot: Spot })[] {
  const at = (point: Point): Pixel => toPixel(point, camera, size);
  const script = language === 'ar' ? 'ar' : 'fr';
  const from = <Each>(scale: number, list: readonly Each[]): readonly Each[] =>
    camera.pixelsPerDegree >= scale ? list : [];

  const shown = markers
    .filter(({ point }) => isInView(at(point), size))
    .map(({ point, kind, name }) => {
      const box = MARKER_BOXES[kind];
      return { name, box: { ...box, x: at(point).x + box.x, y: at(point).y + box.y } };
    });
  const ofMarkers = shown.flatMap(({ name: text, box }, index): MapLabel[] => {
    if (!text) return [];
    const room = sizeOf(text, 'marker');
    // The second round is for a stop that the coach is standing on.
    const wider = boxAround({ x: box.x + box.width / 2, y: box.y + box.height / 2 }, { width: 56, height: 56 });
    return [
      {
        key: `marker ${index}`,
        text,
        lettering: 'marker',
        ...room,
        spots: [box, wider].flatMap((each) => spotsBeside(each, room)),
      },
    ];
  });

  const ofPlaces = (
    lettering: MapLabel['lettering'],
    places: readonly (Point & { fr: string; ar: string; en?: string; kind?: LandmarkKind })[],
  ): MapLabel[] =>
    places.flatMap((place) => {
      const [pixel, text] = [at(place), place[language] ?? place.fr];
      if (!isInView(pixel, size) || shown.some(({ name }) => name === text)) return [];
      const room = sizeOf(text, lettering);
      const side = SYMBOL_SIZES[lettering] ?? 0;
      const symbol = boxAround(pixel, { width: side, height: side });
      const beside = spotsBeside(symbol, room).slice(0, 4);
      const label = { key: `${text} ${place.lat}`, text, lettering, kind: place.kind, ...room };
      return [side > 0 ? { ...label, symbol, spots: beside } : { ...label, spots: [pixel, ...beside] }];
    });

  const ofStreets = from(SCALE.quarters, STREETS).flatMap(({ [script]: text, lines }): MapLabel[] => {
    if (!text) return [];
    const room = sizeOf(text, 'street');
    const spots = spotsAlong(
      lines.map((line) => line.map(at)),
      room.width,
      size,
    );
    return [{ key: text, text, lettering: 'street', ...room, spots }];
  });

  const districts = from(SCALE.town, NOUAKCHOTT_DISTRICTS);
  // The landmark that a pin is named after comes before every other name.
  const byPins = from(SCALE.landmarks, markers)
    .flatMap(({ kind, point }) => (kind === 'pin' ? (nearestLandmark(point)?.landmark ?? []) : []))
    .filter(({ kind }) => kind !== 'quarter');
  const others = LANDMARKS.filter((landmark) => !byPins.includes(landmark));
  const broad = from(SCALE.quarters, others);
  return placeLabels(
    [
      ...ofMarkers,
      ...ofPlaces('landmark', byPins),
      ...ofPlaces(
        'town',
        TOWNS.filter(({ id }) => id !== 'nouakchott' || districts.length === 0),
      ),
      ...ofPlaces('district', districts),
      ...ofPlaces(
        'landmark',
        broad.filter(({ kind }) => kind === 'junction'),
      ),
      ...ofPlaces(
        'quarter',
        broad.filter(({ kind }) => kind === 'quarter'),
      ),
      ...ofStreets,
      ...ofPlaces(
        'landmark',
        from(SCALE.landmarks, others).filter(({ kind }) => kind !== 'junction' && kind !== 'quarter'),
      ),
    ],
    [...controls, ...shown.map(({ box }) => box)],
    size,
  );
}
