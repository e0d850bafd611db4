import { findTowns } from '@intercity/core/rules/towns';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { Empty } from './Empty';
import { Field } from './Field';
import { Stack } from './Layout';
import { PickerField, type PickerLook } from './PickerField';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface Props extends PickerLook {
  value: string | null;
  onChange: (townId: string) => void;
  /** Rows above the towns until something is typed, such as the nearest town. */
  extraRows?: (choose: (townId: string) => void) => ReactNode;
}

export function TownField({ value, onChange, extraRows, ...look }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const towns = isOpen ? findTowns(typed) : [];

  const close = (): void => {
    setOpen(false);
    setTyped('');
  };
  const choose = (townId: string): void => {
    onChange(townId);
    close();
  };

  const search = (
    <Field
      autoFocus
      autoCorrect={false}
      icon={Search}
      label={t('common.town.search')}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => towns[0] && choose(towns[0].id)}
    />
  );
  return (
    <>
      <PickerField
        icon={MapPin}
        placeholder={t('common.town.choose')}
        {...look}
        text={value ? format.town(value) : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={isOpen} title={look.label} header={search} onClose={close}>
        <Stack gap="xs">
          {typed === '' && extraRows?.(choose)}
          {towns.map((town) => (
            <Row
              flat
              key={town.id}
              icon={MapPin}
              tone={town.id === value ? 'success' : undefined}
              title={town[language]}
              subtitle={language === 'ar' ? town.fr : town.ar}
              onPress={() => choose(town.id)}
            />
          ))}
          {towns.length === 0 && (
            <Empty icon={Search} title={t('common.town.none')} message={t('common.town.noneHint')} />
          )}
        </Stack>
      </Sheet>
    </>
  );
}
