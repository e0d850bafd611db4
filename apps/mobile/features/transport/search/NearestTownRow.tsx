import { nearest } from '@intercity/core/rules/geo';
import { TOWNS } from '@intercity/core/rules/towns';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { useT } from '@/lib/i18n/language';
import { currentPosition } from '@/lib/location';

/** The position never leaves the phone. An answer that comes after the row is gone is dropped. */
export function NearestTownRow({ onFound }: { onFound: (townId: string) => void }): ReactNode {
  const t = useT();
  const { mutate, isPending, data } = useMutation({ mutationFn: currentPosition });
  const locate = (): void =>
    mutate(undefined, {
      onSuccess(whereabouts) {
        const town = whereabouts.status === 'found' && nearest(whereabouts.point, TOWNS);
        if (town) onFound(town.id);
      },
    });
  return (
    <>
      <Row
        flat
        icon={LocateFixed}
        tone="info"
        title={t('search.form.nearest')}
        subtitle={t(isPending ? 'search.form.locating' : 'search.form.nearestHint')}
        disabled={isPending}
        onPress={locate}
      />
      {data && data.status !== 'found' && <Banner tone="warning" message={t(`common.location.${data.status}`)} />}
    </>
  );
}
