import type { StaffLevel } from '@intercity/core/contract/common/call';
import { inviteStaff, type Invitation, type Member } from '@intercity/core/contract/identity/staff';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PhoneField } from '@/components/PhoneField';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { LevelChoice } from './LevelChoice';
import { useInvite, useRemoveMember, useSetLevel, useWithdrawInvitation } from './queries';

interface Closable {
  onClose: () => void;
}

export function InviteSheet({ onClose }: Closable): ReactNode {
  const t = useT();
  const invite = useInvite();
  const [level, setLevel] = useState<StaffLevel>('driver');
  const { control, submit, busy, error } = useCheckedForm({
    schema: inviteStaff.body,
    defaultValues: { phone: '' },
    toInput: ({ phone }) => ({ phone, level }),
    errorFields: { already_staff: 'phone' },
    onSubmit: (body) => invite.mutateAsync({ body }).then(onClose),
  });
  return (
    <ConfirmSheet
      visible
      title={t('company.staff.invite')}
      confirmLabel={t('company.staff.send')}
      cancelLabel={t('common.cancel')}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <PhoneField
        control={control}
        name="phone"
        label={t('company.staff.phone')}
        hint={t('company.staff.phoneHint')}
        autoComplete="off"
        autoFocus
      />
      <LevelChoice value={level} onChange={setLevel} />
    </ConfirmSheet>
  );
}

export function MemberSheet({ member, onClose }: Closable & { member: Member }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [level, setLevel] = useState(member.level);
  const [isRemoving, setRemoving] = useState(false);
  const change = useSetLevel();
  const remove = useRemoveMember();
  const params = { id: member.id };
  const sheet = {
    visible: true,
    title: member.name || format.phone(member.phone),
    cancelLabel: t('common.cancel'),
    onClose,
  };
  if (isRemoving)
    return (
      <ConfirmSheet
        {...sheet}
        danger
        message={t('company.staff.removeHint')}
        confirmLabel={t('company.staff.remove')}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate({ params }, { onSuccess: onClose })}
      />
    );
  return (
    <ConfirmSheet
      {...sheet}
      confirmLabel={t('common.save')}
      busy={change.isPending}
      error={change.error}
      onConfirm={
        level === member.level ? onClose : () => change.mutate({ params, body: { level } }, { onSuccess: onClose })
      }
    >
      <LevelChoice value={level} onChange={setLevel} />
      <Button variant="dangerLink" label={t('company.staff.remove')} onPress={() => setRemoving(true)} />
    </ConfirmSheet>
  );
}

export function WithdrawSheet({ invitation, onClose }: Closable & { invitation: Invitation }): ReactNode {
  const t = useT();
  const format = useFormat();
  const withdraw = useWithdrawInvitation();
  return (
    <ConfirmSheet
      visible
      danger
      title={format.phone(invitation.phone)}
      message={t('company.staff.withdrawHint')}
      confirmLabel={t('company.staff.withdraw')}
      busy={withdraw.isPending}
      error={withdraw.error}
      onConfirm={() => withdraw.mutate({ params: { id: invitation.id } }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
