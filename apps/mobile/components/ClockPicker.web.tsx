import { useState, type CSSProperties, type ReactNode } from 'react';
import type { ClockPickerProps } from './ClockPicker.types';
import { PickerField } from './PickerField';

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own picker, whose values have no time zone, under the app's face. */
export function ClockPicker({ mode, value, min, max, onChange, ...look }: ClockPickerProps): ReactNode {
  // A value passes through invalid states while it is typed.
  const [draft, setDraft] = useState<string | null>(null);
  const input = (
    <input
      type={mode}
      aria-label={look.label}
      value={draft ?? value ?? ''}
      min={min}
      max={max}
      style={COVER}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      onBlur={() => setDraft(null)}
      onChange={({ target }) => {
        const isUsable = target.value !== '' && target.validity.valid;
        setDraft(isUsable ? null : target.value);
        if (isUsable) onChange(target.value);
      }}
    />
  );
  return <PickerField {...look} cover={input} />;
}
