import { Children, memo, type ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';
import { useDirection } from '@/lib/i18n/language';
import { TEXT_SCALE } from './text-scale';
import { paint, typeScale, weights, type ColorName, type Tone } from './tokens';

type Align = 'start' | 'center' | 'end';

export interface StyledTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  tone?: Tone;
  weight?: keyof typeof weights;
  align?: Align;
  /** Written by a user, perhaps in another script: it keeps its own direction. */
  userText?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
}

const LINE_HEIGHT = { ltr: 1.35, rtl: 1.6 };
const LARGEST_SCALE = 1.8;

// A phone swaps left and right with the layout's direction; a browser does not.
function textAlign(align: Align, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return align;
  return (align === 'end') === (isRtl && Platform.OS === 'web') ? 'left' : 'right';
}

const RIGHT_TO_LEFT = '\u200f';
const LINE_NOT_LED_BY_ARABIC = /^(?=[^\u0621-\u064a\n])/gm;

/** Android ignores `writingDirection`, and runs each line the way of its first letter. */
function leadRightToLeft(children: ReactNode): ReactNode {
  if (typeof children === 'string') return children.replace(LINE_NOT_LED_BY_ARABIC, RIGHT_TO_LEFT);
  return [RIGHT_TO_LEFT, ...Children.toArray(children)];
}

// Texts and icons are most of any screen, and rarely change when it renders again.
export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  tone,
  weight,
  align = 'start',
  userText,
  grow,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: StyledTextProps): ReactNode {
  const direction = useDirection();
  const { fontSize: usualSize, fontWeight } = typeScale[variant];
  const largestScale = props.allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? LARGEST_SCALE);
  const fontSize = usualSize * Math.min(TEXT_SCALE, largestScale);
  const look: TextStyle = {
    fontSize,
    fontWeight: weight ? weights[weight] : fontWeight,
    lineHeight: Math.round(fontSize * LINE_HEIGHT[direction]),
    color: paint(color, tone),
    textAlign: textAlign(align, direction === 'rtl'),
    writingDirection: userText ? undefined : direction,
    ...(grow ? { flex: 1 } : { flexShrink: 1 }),
  };
  return (
    <NativeText maxFontSizeMultiplier={largestScale} {...props} style={[look, style]}>
      {Platform.OS === 'android' && look.writingDirection === 'rtl' ? leadRightToLeft(children) : children}
    </NativeText>
  );
});
