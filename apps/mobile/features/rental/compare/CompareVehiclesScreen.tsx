import { vehicleTitle } from '@intercity/core/rules/rental/rental';
import { useLocalSearchParams } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Empty } from '@/components/Empty';
import { Photo } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SideBySide } from '@/components/SideBySide';
import { Text } from '@/components/Text';
import { radius } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { shortPeriod } from '../period/period';
import { choiceOf, openVehicle, useWish } from '../vehicle/choice';
import { useVehicle } from '../vehicle/queries';
import { comparisonRows, type Compared } from './comparison-rows';

function Head({ vehicle }: Compared): ReactNode {
  return (
    <>
      <Photo id={vehicle.photos[0]} style={styles.photo} />
      <Text variant="label" weight="bold" color="surface" align="center" maxFontSizeMultiplier={1.1}>
        {vehicleTitle(vehicle)}
      </Text>
    </>
  );
}

export function CompareVehiclesScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const wish = useWish();
  const ids = [...new Set(useLocalSearchParams<{ ids?: string }>().ids?.split(',').filter(Boolean))];
  const queries = [useVehicle(ids[0]), useVehicle(ids[1]), useVehicle(ids[2])].slice(0, ids.length);
  const loaded = queries.flatMap(({ data }) => (data ? { ...choiceOf(data, wish), id: data.id } : []));
  const all = {
    data: loaded.length === queries.length ? loaded : undefined,
    error: queries.find(({ error }) => error)?.error,
    refetch: () => queries.map(({ refetch }) => refetch()),
  };
  const none = (
    <Empty icon={Columns3} title={t('rental.compare.none')} action={{ label: t('common.back'), onPress: goBack }} />
  );
  return (
    <Screen compact scroll={false} title={t('rental.compare.title')} subtitle={shortPeriod(wish.period, format)}>
      <QueryView query={all} empty={none}>
        {(items) => (
          <SideBySide
            items={items}
            rows={comparisonRows(items, wish, t, format)}
            nameOf={({ vehicle }) => vehicleTitle(vehicle)}
            head={(each) => <Head {...each} />}
            onOpen={(each) => openVehicle(each.id, each)}
            note={t('rental.compare.note')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { height: 64, borderRadius: radius.small } });
