import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { colors, tones } from '@/components/tokens';

const WINDOWS = [10, 34, 58, 82];
const STARS = [
  [28, 22],
  [74, 44],
  [122, 14],
  [176, 36],
  [296, 18],
];

/** A coach on the night road through the dunes. */
export function RoadScene(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height={150} viewBox="0 0 320 150" preserveAspectRatio="xMidYMid meet">
      {STARS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1.4} fill={colors.mutedOnInk} />
      ))}
      <Path d="M254 14a18 18 0 1 0 16 27a15 15 0 0 1-16-27z" fill={tones.warning.background} />
      <Path d="M0 134C40 110 62 66 104 66s52 34 86 34s40-22 62-22s42 34 68 56z" fill={colors.inkRaised} />
      <Path d="M2 135h316" stroke={colors.muted} strokeWidth={2} strokeLinecap="round" />
      <Path d="M18 146h290" stroke={colors.mutedOnTint} strokeWidth={2} strokeDasharray="18 16" strokeLinecap="round" />
      <G transform="translate(92 76)">
        <Rect transform="translate(22 -8)" width={34} height={8} rx={3} fill={colors.star} />
        <Rect transform="translate(60 -6)" width={24} height={6} rx={3} fill={colors.mutedOnInk} />
        <Path
          d="M8 0h108c10 0 15 6 17 16l3 16v12a6 6 0 0 1-6 6H6a6 6 0 0 1-6-6V8a8 8 0 0 1 8-8z"
          fill={colors.surface}
        />
        <Path d="M0 31h136v7H0z" fill={colors.accent} />
        {WINDOWS.map((x) => (
          <Rect key={x} transform={`translate(${x} 9)`} width={19} height={16} rx={3} fill={colors.ink} />
        ))}
        <Path d="M109 9h9c5 0 7 3 8 7l2 9h-19a3 3 0 0 1-3-3V12a3 3 0 0 1 3-3z" fill={colors.ink} />
        {[30, 106].map((x) => (
          <Circle key={x} cx={x} cy={50} r={6.5} fill={colors.mutedOnInk} stroke={colors.ink} strokeWidth={5} />
        ))}
      </G>
    </Svg>
  );
}
