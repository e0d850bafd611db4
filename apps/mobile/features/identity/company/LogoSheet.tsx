import { uploadLogo } from '@intercity/core/contract/identity/company';
import type { Organization } from '@intercity/core/contract/identity/organizations';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useT } from '@/lib/i18n/language';
import { PhotoPicker } from '../photos/PhotoPicker';
import { useEditCompany } from './queries';

export function LogoSheet({ company, onClose }: { company: Organization; onClose: () => void }): ReactNode {
  const t = useT();
  const edit = useEditCompany();
  const [logo, setLogo] = useState(company.logo);
  const [isUploading, setUploading] = useState(false);
  return (
    <ConfirmSheet
      visible
      title={t('company.details.logo')}
      confirmLabel={t('common.save')}
      cancelLabel={t('common.cancel')}
      busy={isUploading || edit.isPending}
      error={edit.error}
      onConfirm={() => edit.mutate({ body: { logo } }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <PhotoPicker
        upload={uploadLogo}
        hint={t('company.details.logoHint')}
        value={logo ? [logo] : []}
        onChange={([chosen]) => setLogo(chosen ?? null)}
        onBusyChange={setUploading}
      />
    </ConfirmSheet>
  );
}
