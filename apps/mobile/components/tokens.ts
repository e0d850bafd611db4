export const colors = {
  canvas: '#f8fafc',
  surface: '#ffffff',
  ink: '#0f172a',
  /** A control that lies on ink. */
  inkRaised: '#1e293b',
  muted: '#64748b',
  mutedOnTint: '#475569',
  mutedOnInk: '#cbd5e1',
  border: '#cbd5e1',
  divider: '#f1f5f9',
  track: '#e2e8f0',
  action: '#0f7c4a',
  accent: '#10a35e',
  danger: '#b91c1c',
  star: '#d97706',
  scrim: 'rgba(15, 23, 42, 0.5)',
  clear: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const mapColors = {
  sea: '#cfe3f5',
  abroad: '#e9edf2',
  land: '#fbf4e4',
  border: '#c9bc9c',
  road: '#dcc391',
  town: '#f1e9d8',
  street: '#ffffff',
  streetEdge: '#d3c8b0',
  highway: '#fde6a2',
  zone: 'rgba(16, 163, 94, 0.14)',
  /** Veils what lies outside a zone. */
  outside: 'rgba(100, 116, 139, 0.2)',
  /** Behind a name, and behind the credit. */
  halo: 'rgba(255, 255, 255, 0.85)',
} as const;

export const tones = {
  success: { background: '#dcfce7', text: '#166534' },
  warning: { background: '#fef3c7', text: '#92400e' },
  danger: { background: '#fee2e2', text: '#991b1b' },
  info: { background: '#dbeafe', text: '#1e40af' },
  progress: { background: '#e0e7ff', text: '#3730a3' },
  neutral: { background: '#e2e8f0', text: '#334155' },
} as const;
export type Tone = keyof typeof tones;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 40 } as const;
export type Space = keyof typeof space;

export const radius = { small: 8, control: 12, card: 14, hero: 18, sheet: 24, pill: 999 } as const;

export const weights = { regular: '400', semibold: '600', bold: '700' } as const;

export const typeScale = {
  caption: { fontSize: 12, fontWeight: weights.regular },
  label: { fontSize: 13, fontWeight: weights.regular },
  body: { fontSize: 14, fontWeight: weights.regular },
  strong: { fontSize: 15, fontWeight: weights.semibold },
  control: { fontSize: 16, fontWeight: weights.semibold },
  heading: { fontSize: 18, fontWeight: weights.bold },
  title: { fontSize: 22, fontWeight: weights.bold },
  hero: { fontSize: 26, fontWeight: weights.bold },
  amount: { fontSize: 34, fontWeight: weights.bold },
} as const;

export const sizes = { touch: 44, control: 52, column: 560 } as const;
export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export function paint(color: ColorName, tone?: Tone): string {
  return tone ? tones[tone].text : colors[color];
}
