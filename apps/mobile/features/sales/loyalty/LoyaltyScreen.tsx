import { listLoyalty } from '@intercity/core/contract/sales/loyalty';
import { pointsWorth } from '@intercity/core/rules/sales/loyalty';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { Hero } from '@/components/Hero';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ORDER_ICONS } from '../orders/subject';
import { subjectTitle } from '../orders/wording';
import { reloadScreen } from '@/lib/api/cache';
import { useApiPages } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';

export function LoyaltyScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { loyaltyPoints } = useUser();
  const history = useApiPages(listLoyalty, { query: {} }, { follows: ['points'] });
  const balance = history.data?.balance ?? loyaltyPoints;
  const empty = (
    <Empty
      icon={Gift}
      title={t('checkout.loyalty.none')}
      action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/traveller') }}
    />
  );
  return (
    <Screen title={t('checkout.loyalty.title')} onRefresh={reloadScreen}>
      <Hero
        lead={t('checkout.loyalty.worth', { amount: format.money(pointsWorth(balance)) })}
        title={t('common.points', { count: balance })}
      >
        <Text color="mutedOnInk">{t('checkout.loyalty.rules')}</Text>
      </Hero>
      <PagedList query={history} empty={empty}>
        {({ reason, subject, points, createdAt }) => (
          <Row
            icon={subject ? ORDER_ICONS[subject.kind] : Gift}
            title={t(`checkout.loyalty.reason.${reason}`)}
            subtitle={[subject && subjectTitle(subject, format), format.dayMonth(createdAt)]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <Text variant="control" weight="bold" tone={points > 0 ? 'success' : 'neutral'}>
                {points > 0 ? format.code(`+${format.number(points)}`) : format.number(points)}
              </Text>
            }
          />
        )}
      </PagedList>
    </Screen>
  );
}
