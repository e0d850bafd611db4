import type { VehicleOffer } from '@intercity/core/contract/rental/search';
import { UNLIMITED_KM } from '@intercity/core/rules/rental/terms';
import { outingTo } from '@intercity/core/rules/rental/destination';
import { lengthPercent, pricePerDay, ratesOf } from '@intercity/core/rules/rental/price';
import { titleWithYear } from '@intercity/core/rules/rental/rental';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { CompareTick, type ComparePicks } from '@/components/ComparePicks';
import { Inline, Stack } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Rating } from '@/components/Rating';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { outingTone, outingVerdict } from '../terms/Destination';
import { TERM_ICONS, termWords } from '../terms/term-words';
import { FactLine, SpecLine } from '../vehicle/Specs';

interface Props {
  offer: VehicleOffer;
  days: number;
  destination?: string;
  picks: ComparePicks;
  onPress: () => void;
}

/** How far it may go: for the destination if there is one, or else in a few words. */
function Reach({ offer, days, destination }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { terms } = offer;
  const outing = outingTo(destination, offer, days);
  if (outing)
    return (
      <Text variant="label" tone={outingTone(outing, terms)}>
        {outingVerdict(outing, terms, t, format)}
      </Text>
    );
  const reach = terms.offRoad ? 'offRoad' : 'outOfTown';
  const km =
    terms.kmPerDay === UNLIMITED_KM
      ? t('rental.filters.unlimitedKm.true')
      : termWords('kmPerDay', terms, t, format)?.words;
  const facts = [
    ...(terms[reach] === undefined
      ? []
      : [{ icon: TERM_ICONS[reach], label: t(`rental.filters.${reach}.${terms[reach]}`) }]),
    ...(km === undefined ? [] : [{ icon: TERM_ICONS.kmPerDay, label: km }]),
  ];
  return facts.length > 0 && <FactLine facts={facts} />;
}

export function OfferCard(props: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { offer, days, picks, onPress } = props;
  const percent = lengthPercent(offer, days);
  const perDay = pricePerDay(ratesOf(offer), days, offer.withDriver);
  const addsUp = String(perDay * days) === offer.totalMRU;
  return (
    <View style={styles.frame}>
      <Card gap="none" style={styles.card} onPress={onPress}>
        <View>
          <Photo id={offer.photos[0]} style={styles.photo} />
          <Inline wrap gap="xs" style={styles.badges}>
            {offer.instantBooking && <Pill tone="success" icon={Zap} label={t('rental.instant')} />}
            {offer.withDriver && <Pill tone="info" icon={UserRound} label={t('rental.withDriver')} />}
          </Inline>
        </View>
        <Stack gap="sm" style={styles.body}>
          <Inline>
            <Text variant="heading" grow>
              {format.code(titleWithYear(offer))}
            </Text>
            <Rating average={offer.ratingAvg} count={offer.ratingCount} />
          </Inline>
          <Stack gap="xs">
            <SpecLine vehicle={offer} />
            <Reach {...props} />
          </Stack>
          {percent > 0 && <Pill tone="success" icon={Tag} label={t('rental.discount.included', { percent })} />}
          <Inline wrap align="flex-end">
            <Stack gap="none" style={styles.half}>
              <Inline gap="xs">
                <Logo of={offer.agency} size={22} />
                <Text variant="label" color="muted" style={styles.shrinking}>
                  {format.company(offer.agency)}
                </Text>
              </Inline>
              <Text variant="label" color="mutedOnTint" weight="semibold">
                {t(addsUp ? 'rental.perDay' : 'rental.aboutPerDay', { amount: format.money(perDay) })}
              </Text>
            </Stack>
            <Stack gap="none" style={styles.half}>
              <Text variant="title" align="end">
                {format.money(offer.totalMRU)}
              </Text>
              <Text variant="label" color="muted" align="end">
                {t('rental.totalFor', { days: t('common.days', { count: days }) })}
              </Text>
            </Stack>
          </Inline>
        </Stack>
      </Card>
      <View style={styles.tick}>
        <CompareTick picks={picks} id={offer.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: space.md },
  card: { padding: 0, overflow: 'hidden' },
  photo: { aspectRatio: 2 },
  badges: { position: 'absolute', bottom: space.sm, start: space.sm, end: space.sm },
  half: { flexGrow: 1, maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
  body: { paddingHorizontal: space.lg, paddingVertical: space.md },
  tick: {
    position: 'absolute',
    top: 0,
    end: 0,
    paddingHorizontal: space.md,
    borderTopEndRadius: radius.control,
    borderBottomStartRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
