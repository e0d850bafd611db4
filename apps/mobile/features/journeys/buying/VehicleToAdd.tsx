import type { VehicleOffer } from '@intercity/core/contract/rental/search';
import { titleWithYear } from '@intercity/core/rules/rental/rental';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Rating } from '@/components/Rating';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { SHOWN_TERMS, termWords } from '@/features/rental';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

interface Props {
  offer: VehicleOffer;
  action: string;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** It is booked without its own page being opened, so its terms and its deposit show here. */
export function VehicleToAdd({ offer, action, ...button }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const terms = SHOWN_TERMS.flatMap((name) => {
    const words = termWords(name, offer.terms, t, format)?.words;
    return words ? t('journey.add.term', { name: t(`rental.terms.name.${name}`), words }) : [];
  });
  const facts = [
    t(`rental.type.${offer.type}`),
    t('common.seats', { count: offer.seats }),
    t(offer.withDriver ? 'rental.withDriver' : 'rental.withoutDriver'),
  ];
  return (
    <Stack role="group" aria-label={titleWithYear(offer)} gap="sm" style={styles.card}>
      <Inline gap="md">
        <Photo id={offer.photos[0]} style={styles.photo} />
        <Stack gap="none" grow>
          <Text variant="control" weight="bold">
            {format.code(titleWithYear(offer))}
          </Text>
          <Text variant="label" color="mutedOnTint">
            {facts.join(' · ')}
          </Text>
          <Inline wrap style={styles.line}>
            <Text variant="label" color="mutedOnTint">
              {format.company(offer.agency)}
            </Text>
            <Rating average={offer.ratingAvg} count={offer.ratingCount} />
          </Inline>
        </Stack>
      </Inline>
      {terms.length > 0 && (
        <Text variant="caption" color="mutedOnTint">
          {terms.join(' · ')}
        </Text>
      )}
      <Inline>
        <Stack gap="none" grow>
          <Text variant="heading">{format.money(offer.totalMRU)}</Text>
          <Text variant="caption" color="mutedOnTint">
            {t(offer.depositMRU === '0' ? 'rental.deposit.none' : 'journey.add.deposit', {
              amount: format.money(offer.depositMRU),
            })}
          </Text>
        </Stack>
        <Button small label={action} {...button} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.canvas },
  photo: { width: 84, height: 56, borderRadius: radius.small },
  line: { rowGap: space.none },
});
