import type { DayRange, Money } from '@intercity/core/contract/sales/money';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PANES } from '@/components/desk';
import { Hero } from '@/components/Hero';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Inline, Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useToday } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { CashByClerk, Payouts, TakingsBySource } from './Breakdowns';
import { PeriodPicker, presetsOn } from './PeriodPicker';
import { useMoney, useStatementDownload } from './queries';
import { TakingsChart } from './TakingsChart';

function Balance({ dueMRU, commissionPercent }: Money): ReactNode {
  const t = useT();
  const format = useFormat();
  const percent = format.code(`${format.number(Number(commissionPercent), commissionPercent.split('.')[1]?.length)}%`);
  return (
    <Hero lead={t('company.money.due')} title={format.money(dueMRU)}>
      <Text variant="label" color="mutedOnInk">
        {t(dueMRU.startsWith('-') ? 'company.money.paidAhead' : 'company.money.dueHint', { percent })}
      </Text>
    </Hero>
  );
}

function Totals({ money, period }: { money: Money; period: DayRange }): ReactNode {
  const t = useT();
  const format = useFormat();
  const download = useStatementDownload();
  const line = (name: Exclude<Extract<keyof Money, `${string}MRU`>, 'dueMRU'>): ReactNode => (
    <KeyValue label={t(`company.money.${name}`)} value={format.money(money[name])} />
  );
  return (
    <Card>
      {line('walletMRU')}
      {money.pointsMRU !== '0' && line('pointsMRU')}
      {line('refundsMRU')}
      {line('commissionMRU')}
      {line('payoutsMRU')}
      {money.clerks.length > 0 && (
        <>
          <Divider />
          {line('cashMRU')}
        </>
      )}
      <ErrorBanner error={download.error} />
      <Button
        icon={Download}
        label={t('company.money.download')}
        busy={download.isPending}
        onPress={() => download.mutate(period)}
      />
    </Card>
  );
}

export function MoneyScreen(): ReactNode {
  const t = useT();
  const [period, setPeriod] = useState(presetsOn(useToday()).week);
  const { data, error, refetch, isPlaceholderData } = useMoney(period);
  return (
    <Screen wide title={t('company.money.title')} onRefresh={reloadScreen}>
      {data && <Balance {...data} />}
      <PeriodPicker value={period} onChange={setPeriod} />
      <QueryView query={{ data: isPlaceholderData ? undefined : data, error, refetch }}>
        {(money) => (
          <Inline wrap gap="lg" align="flex-start">
            <Stack gap="lg" style={styles.column}>
              <TakingsChart money={money} period={period} />
              <Totals money={money} period={period} />
              <CashByClerk clerks={money.clerks} />
              <Payouts payouts={money.payouts} />
            </Stack>
            <Stack style={styles.column}>
              <TakingsBySource period={period} />
            </Stack>
          </Inline>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: PANES.list },
});
