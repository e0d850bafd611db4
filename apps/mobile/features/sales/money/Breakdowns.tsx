import type { DayRange, Money, Source, Takings } from '@intercity/core/contract/sales/money';
import { subtractAmount } from '@intercity/core/rules/money';
import { netTakings } from '@intercity/core/rules/sales/takings';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { KeyValue } from '@/components/KeyValue';
import { Inline, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { useTakings } from './queries';

const PARTS = ['walletMRU', 'cashMRU', 'refundsMRU', 'commissionMRU'] as const;

export function CashByClerk({ clerks }: Pick<Money, 'clerks'>): ReactNode {
  const t = useT();
  const format = useFormat();
  if (clerks.length === 0) return null;
  return (
    <Section title={t('company.money.byClerk')}>
      {clerks.map(({ id, name, takenMRU, givenBackMRU }) => (
        <Row
          key={id ?? 'nobody'}
          title={name === null ? t(id ? 'company.history.deleted' : 'company.money.noClerk') : format.code(name)}
          subtitle={
            givenBackMRU === '0'
              ? undefined
              : t('company.money.drawer', { taken: format.money(takenMRU), givenBack: format.money(givenBackMRU) })
          }
          trailing={<Text variant="strong">{format.money(subtractAmount(takenMRU, givenBackMRU))}</Text>}
        />
      ))}
    </Section>
  );
}

export function Payouts({ payouts }: Pick<Money, 'payouts'>): ReactNode {
  const t = useT();
  const format = useFormat();
  if (payouts.length === 0) return null;
  return (
    <Section title={t('company.money.payoutsMRU')}>
      {payouts.map(({ id, at, amountMRU, reference }) => (
        <Row
          key={id}
          title={format.date(at)}
          subtitle={reference === null ? t('company.money.opening') : format.code(reference)}
          trailing={<Text variant="strong">{format.money(amountMRU)}</Text>}
        />
      ))}
    </Section>
  );
}

function SourceCard({ source, ...takings }: Takings & { source: Source }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [title, detail] =
    source.kind === 'trip'
      ? [format.route(source.originCity, source.destCity), format.dayTime(source.departAt)]
      : [format.code(source.name), source.plate && format.code(source.plate)];
  return (
    <Card gap="xs">
      <Inline align="flex-start">
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {Boolean(detail) && (
            <Text variant="label" color="muted">
              {detail}
            </Text>
          )}
        </Stack>
        <Text variant="strong">{format.money(netTakings(takings))}</Text>
      </Inline>
      {PARTS.filter((part) => takings[part] !== '0').map((part) => (
        <KeyValue key={part} label={t(`company.money.${part}`)} value={format.money(takings[part])} />
      ))}
    </Card>
  );
}

export function TakingsBySource({ period }: { period: DayRange }): ReactNode {
  const t = useT();
  const isCarrier = useUser().roles.includes('carrier_staff');
  return (
    <Section title={t(isCarrier ? 'company.money.byTrip' : 'company.money.byVehicle')}>
      <PagedList
        query={useTakings(period)}
        empty={<Empty icon={ChartColumn} title={t('company.money.none')} message={t('company.money.noneHint')} />}
      >
        {(item) => <SourceCard {...item} />}
      </PagedList>
    </Section>
  );
}
