import type { Trip } from '@intercity/core/contract/transport/trips';
import { isMauritanian } from '@intercity/core/rules/phone';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Stack } from '@/components/Layout';
import { CallRow } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUserIfAny } from '@/lib/session/user';

/** A foreigner may have no Mauritanian wallet, and should learn it before the countdown starts. */
export function ForeignNumberNotice({ trip: { carrier, originCity } }: { trip: Trip }): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUserIfAny();
  if (!user || isMauritanian(user.phone)) return null;
  const office = carrier.offices.find(({ city }) => city === originCity) ?? carrier.offices[0];
  const where = office ? format.list([office.address, format.town(office.city)]) : format.town(carrier.city);
  return (
    <Stack gap="sm">
      <Banner
        icon={Wallet}
        title={t('booking.foreign.title')}
        message={t('booking.foreign.message', { office: where })}
      />
      <CallRow name={carrier.name} phone={carrier.phone} />
    </Stack>
  );
}
