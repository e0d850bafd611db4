import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { FieldNote } from '@/components/FieldNote';
import type { Bound } from '@/components/FormField';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

interface Props<Values extends FieldValues, Choice> extends Bound<Values> {
  label: string;
  choices: readonly Choice[];
  labelOf: (choice: Choice) => string;
  /** Names the choice of none, which is the empty text. */
  noneLabel?: string;
}

export function ChoiceField<Values extends FieldValues, Choice extends string>(
  props: Props<Values, Choice>,
): ReactNode {
  const { control, name, label, choices, labelOf, noneLabel } = props;
  const { field, fieldState } = useController({ control, name });
  const chip = (value: string, text: string): ReactNode => (
    <Chip key={value} label={text} selected={value === field.value} onPress={() => field.onChange(value)} />
  );
  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Text variant="label" weight="semibold" color="mutedOnTint">
        {label}
      </Text>
      <Inline wrap style={{ rowGap: 0 }}>
        {choices.map((choice) => chip(choice, labelOf(choice)))}
        {noneLabel !== undefined && chip('', noneLabel)}
      </Inline>
      <FieldNote error={fieldState.error?.message} />
    </Stack>
  );
}
