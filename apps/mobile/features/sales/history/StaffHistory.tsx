import { listStaffActions, type StaffAction } from '@intercity/core/contract/sales/history';
import History from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useMay } from '@/lib/session/may';
import { useStaffActions } from './queries';

const OTHER_ACTION = 'company.history.actions.other';

function ActionRow({ action, at, by, seats, totalMRU }: StaffAction): ReactNode {
  const t = useT();
  const format = useFormat();
  // A newer server may know actions that this app does not.
  const key = `company.history.actions.${action}` as typeof OTHER_ACTION;
  const what = t(key, { defaultValue: t(OTHER_ACTION) });
  return (
    <Row
      flat
      title={seats.length > 0 ? `${what} · ${format.seats(seats)}` : what}
      subtitle={`${format.dayTime(at)}\n${by === null ? t('company.history.deleted') : format.code(by)}`}
      trailing={totalMRU !== null && <Text weight="semibold">{format.money(totalMRU)}</Text>}
    />
  );
}

function Actions({ id }: { id: string }): ReactNode {
  const t = useT();
  return (
    <PagedList query={useStaffActions(id)} empty={<Empty icon={History} title={t('company.history.none')} />}>
      {(action) => <ActionRow {...action} />}
    </PagedList>
  );
}

/** A row that opens who sold, voided and changed what, on a trip, a vehicle or a rental. */
export function StaffHistory({ id }: { id: string }): ReactNode {
  const t = useT();
  const may = useMay();
  const [isOpen, setOpen] = useState(false);
  if (!may(listStaffActions)) return null;
  return (
    <>
      <Row
        icon={History}
        title={t('company.history.title')}
        subtitle={t('company.history.hint')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('company.history.title')} onClose={() => setOpen(false)}>
        <Actions id={id} />
      </Sheet>
    </>
  );
}
