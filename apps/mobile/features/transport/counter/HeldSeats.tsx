import type { SeatClaim } from '@intercity/core/contract/transport/counter';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { CLAIM_MINUTES } from '@intercity/core/rules/transport/counter';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useClaiming, useClaimRelease } from './queries';

export function HeldSeats({ leg, held, claims }: { leg: Trip; held: string[]; claims: SeatClaim[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const claiming = useClaiming();
  const releasing = useClaimRelease();
  if (held.length === 0) return null;
  const { id, originCity: origin, destCity: dest } = leg;
  const isClaimed = (seat: string): boolean => claims.some((claim) => claim.seat === seat);
  const toggle = (seat: string): void =>
    isClaimed(seat)
      ? releasing.mutate({ params: { id, seat } })
      : claiming.mutate({ params: { id }, body: { seat, origin, dest } });
  return (
    <Section title={t('counter.held.title')}>
      <Text color="muted">{t('counter.held.hint', { duration: format.duration(CLAIM_MINUTES) })}</Text>
      <Inline gap="sm" wrap>
        {held.map((seat) => (
          <Chip key={seat} label={format.code(seat)} selected={isClaimed(seat)} onPress={() => toggle(seat)} />
        ))}
      </Inline>
      <ErrorBanner error={claiming.error ?? releasing.error} />
      {claims.map(({ seat, heldUntil, expiresAt }) => (
        <Text key={seat} tone={heldUntil ? undefined : 'success'}>
          {t(heldUntil ? 'counter.held.waiting' : 'counter.held.ready', {
            seat: format.code(seat),
            time: format.time(heldUntil ?? expiresAt),
          })}
        </Text>
      ))}
    </Section>
  );
}
