import type { VehicleChoices as Choices } from '@intercity/core/contract/journeys/offers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useHasBeenInView } from '@/components/in-view';
import { Stack, Strip } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/components/tokens';
import { openVehicles } from '@/features/rental';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { StayLength } from './StayLength';

/** These photos outweigh the whole purchase, and most who open a ticket never scroll down to them. */
function TilePhoto({ id }: { id?: string }): ReactNode {
  const [isWanted, watched] = useHasBeenInView();
  return (
    <View {...watched}>
      <Photo id={isWanted ? id : undefined} style={styles.photo} />
    </View>
  );
}

/** One tile for each type of vehicle that is free on arrival. Each opens the rental search, filled in. */
export function VehicleChoices({ choices, from }: { choices: Choices[]; from: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [end, setEnd] = useState<string>();
  const chosen = choices.find((choice) => choice.end === end) ?? choices[0];
  if (!chosen) return null;
  const { types, ...search } = chosen;
  const open = (filter = {}): void => openVehicles({ ...search, ...filter, from });
  return (
    <Section
      title={t('journey.offers.vehicles', { town: format.town(search.city) })}
      action={<Button small variant="link" label={t('home.seeAll')} onPress={open} />}
    >
      <StayLength choices={choices} chosen={chosen} onChoose={(choice) => setEnd(choice.end)} />
      <Strip>
        {types.map(({ type, count, fromDayMRU, photo }) => (
          <Card key={type} gap="none" style={styles.tile} onPress={() => open({ type })}>
            <TilePhoto id={photo ?? undefined} />
            <Stack gap="none" style={styles.caption}>
              <Text variant="strong">{t(`rental.type.${type}`)}</Text>
              <Text variant="caption" color="muted">
                {t('journey.offers.free', { count })}
              </Text>
              <Text variant="label" weight="semibold" color="action">
                {t('journey.offers.fromPerDay', { amount: format.money(fromDayMRU) })}
              </Text>
            </Stack>
          </Card>
        ))}
      </Strip>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: 164, padding: space.none, overflow: 'hidden', alignSelf: 'stretch', justifyContent: 'flex-start' },
  photo: { aspectRatio: 16 / 9 },
  caption: { padding: space.md },
});
