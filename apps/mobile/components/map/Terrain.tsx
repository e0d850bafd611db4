import type { Point } from '@intercity/core/rules/geo';
import { STREETS } from '@intercity/core/rules/landmarks';
import { ATLANTIC, MAURITANIA_OUTLINE } from '@intercity/core/rules/outline';
import { ROADS } from '@intercity/core/rules/roads';
import { townById } from '@intercity/core/rules/towns';
import { memo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { colors, mapColors } from '../tokens';
import type { MapProps } from './map-props';
import { SCALE, toPixel, type Camera, type Pixel, type Size } from './viewport';

const CAPITAL = townById('nouakchott');
const NO_SIZE = { width: 0, height: 0 };

function pathOf(lines: readonly (readonly Point[])[], at: (point: Point) => Pixel): string {
  const spell = ({ x, y }: Pixel): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return lines.map((line) => `M${line.map(at).map(spell).join('L')}`).join('');
}

/** Drawn around the capital, so that a drag only shifts it. */
const Ground = memo(function Ground({ pixelsPerDegree }: Pick<Camera, 'pixelsPerDegree'>): ReactNode {
  const path = (lines: readonly (readonly Point[])[]): string =>
    pathOf(lines, (point) => toPixel(point, { centre: CAPITAL, pixelsPerDegree }, NO_SIZE));
  const hasStreets = pixelsPerDegree >= SCALE.town;
  // These are straight lines between towns, which would cut across the capital's streets.
  const roads = ROADS.filter(({ from, to }) => !hasStreets || ![from, to].includes(CAPITAL.id));
  const streets = (areHighways: boolean): string =>
    path(STREETS.filter(({ highway = false }) => highway === areHighways).flatMap(({ lines }) => lines));
  const width = Math.min(16, Math.sqrt(pixelsPerDegree) / 18);
  const layers = hasStreets
    ? [
        { d: streets(false), width, fill: mapColors.street, edge: mapColors.streetEdge },
        { d: streets(true), width: width * 1.4, fill: mapColors.highway, edge: mapColors.road },
      ]
    : [];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path([ATLANTIC])} fill={mapColors.sea} />
      <Path
        d={`${path([MAURITANIA_OUTLINE])}Z`}
        fill={hasStreets ? mapColors.town : mapColors.land}
        stroke={mapColors.border}
      />
      <Path
        d={path(roads.map(({ from, to }) => [townById(from), townById(to)]))}
        stroke={mapColors.road}
        strokeWidth={2.5}
      />
      {layers.map((layer) => (
        <Path key={layer.edge} d={layer.d} stroke={layer.edge} strokeWidth={layer.width + 1.6} />
      ))}
      {layers.map((layer) => (
        <Path key={layer.fill} d={layer.d} stroke={layer.fill} strokeWidth={layer.width} />
      ))}
    </G>
  );
});

export function Terrain({
  camera,
  size,
  zone,
  route,
}: Pick<MapProps, 'zone' | 'route'> & { camera: Camera; size: Size }): ReactNode {
  const at = (point: Point): Pixel => toPixel(point, camera, size);
  const border = zone?.[0] && `${pathOf([zone], at)}Z`;
  return (
    <Svg {...size}>
      <G transform={`translate(${at(CAPITAL).x} ${at(CAPITAL).y})`}>
        <Ground pixelsPerDegree={camera.pixelsPerDegree} />
      </G>
      {border && (
        <Path d={`M0 0H${size.width}V${size.height}H0Z${border}`} fillRule="evenodd" fill={mapColors.outside} />
      )}
      <G fill="none" stroke={colors.action} strokeLinecap="round" strokeLinejoin="round">
        {border && <Path d={border} strokeWidth={2.5} />}
        {route?.[0] && <Path d={pathOf([route], at)} strokeWidth={4} />}
      </G>
    </Svg>
  );
}
