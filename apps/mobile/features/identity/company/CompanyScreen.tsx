import { uploadLogo } from '@intercity/core/contract/identity/company';
import type { Office, Organization } from '@intercity/core/contract/identity/organizations';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { wasPicking } from '../photos/interrupted-pick';
import { DetailsSheet } from './DetailsSheet';
import { LogoSheet } from './LogoSheet';
import { OfficeSheet } from './OfficeSheet';
import { useCompany } from './queries';

function Details({ company }: { company: Organization }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [sheet, setSheet] = useState<'details' | 'logo' | undefined>(wasPicking(uploadLogo) ? 'logo' : undefined);
  const close = (): void => setSheet(undefined);
  const shownName = format.company(company);
  const otherName = shownName === company.name ? company.nameAr : company.name;
  return (
    <Card>
      <Inline gap="lg">
        <Logo of={company} size={64} />
        <Stack gap="none" grow>
          <Text variant="heading" userText>
            {shownName}
          </Text>
          <Text color="mutedOnTint" userText>
            {otherName ?? t('company.details.noArabicName')}
          </Text>
          <Text color="muted">{format.phone(company.phone)}</Text>
        </Stack>
      </Inline>
      <Inline wrap>
        <Button
          small
          variant="secondary"
          icon={Pencil}
          label={t('company.details.edit')}
          onPress={() => setSheet('details')}
        />
        <Button
          small
          variant="secondary"
          icon={ImageIcon}
          label={t('company.details.logo')}
          onPress={() => setSheet('logo')}
        />
      </Inline>
      {sheet === 'details' && <DetailsSheet company={company} onClose={close} />}
      {sheet === 'logo' && <LogoSheet company={company} onClose={close} />}
    </Card>
  );
}

function Offices({ company }: { company: Organization }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [opened, setOpened] = useState<{ office?: Office }>();
  return (
    <Section title={t('company.offices.title')}>
      {company.offices.length === 0 && <Text color="muted">{t('company.offices.none')}</Text>}
      {company.offices.map((office) => (
        <Row
          key={office.city + office.address}
          icon={MapPin}
          title={format.town(office.city)}
          subtitle={format.place({ offices: [office] }, office.address)}
          onPress={() => setOpened({ office })}
        />
      ))}
      <Button variant="secondary" icon={Plus} label={t('company.offices.add')} onPress={() => setOpened({})} />
      {opened && <OfficeSheet company={company} office={opened.office} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}

export function CompanyScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('company.details.title')} subtitle={t('company.details.subtitle')} onRefresh={reloadScreen}>
      <QueryView query={useCompany()}>
        {(company) => (
          <>
            <Details company={company} />
            <Offices company={company} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
