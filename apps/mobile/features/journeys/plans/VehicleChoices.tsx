import type { VehicleChoices as Choices } from '@intercity/core/contract/journeys/offers';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stack, Strip } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/components/tokens';
import { openVehicles } from '@/features/rental';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

/** One tile for each type of vehicle that is free on arrival. Each opens the rental search, filled in. */
export function VehicleChoices({ choices: { types, ...search }, from }: { choices: Choices; from: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const open = (filter = {}): void => openVehicles({ ...search, ...filter, from });
  return (
    <Section
      title={t('journey.offers.vehicles', { town: format.town(search.city) })}
      action={<Button small variant="link" label={t('home.seeAll')} onPress={open} />}
    >
      <Text variant="label" color="muted" style={styles.period}>
        {t('journey.offers.freeFrom', { start: format.dayTime(search.start), end: format.dayTime(search.end) })}
      </Text>
      <Strip>
        {types.map(({ type, count, fromDayMRU, photo }) => (
          <Card key={type} gap="none" style={styles.tile} onPress={() => open({ type })}>
            <Photo id={photo ?? undefined} style={styles.photo} />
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
  period: { marginTop: -space.md },
  tile: { width: 164, padding: space.none, overflow: 'hidden', alignSelf: 'stretch', justifyContent: 'flex-start' },
  photo: { aspectRatio: 16 / 9 },
  caption: { padding: space.md },
});
