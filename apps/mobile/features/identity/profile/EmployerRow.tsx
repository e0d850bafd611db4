import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { useLeaveCompany } from './queries';

function LeaveSheet({ company, onClose }: { company: string; onClose: () => void }): ReactNode {
  const t = useT();
  const leave = useLeaveCompany();
  return (
    <ConfirmSheet
      visible
      danger
      title={company}
      message={t('company.leave.message')}
      confirmLabel={t('company.leave.action')}
      busy={leave.isPending}
      error={leave.error}
      onConfirm={() => void leave.mutateAsync({}).then(onClose, () => undefined)}
      onClose={onClose}
    />
  );
}

/** The company that the user works for, and the way to leave it. */
export function EmployerRow(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { employer, level } = useUser();
  const [isOpen, setOpen] = useState(false);
  if (!employer || !level) return null;
  const company = format.company(employer);
  return (
    <>
      <Row icon={Store} title={company} subtitle={t(`company.levels.${level}`)} onPress={() => setOpen(true)} />
      {isOpen && <LeaveSheet company={company} onClose={() => setOpen(false)} />}
    </>
  );
}
