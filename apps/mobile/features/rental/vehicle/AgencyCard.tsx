import type { Organization } from '@intercity/core/contract/identity/organizations';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Rating } from '@/components/Rating';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { CallRow } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';

export function AgencyCard({
  agency,
  city,
  children,
}: {
  agency: Organization;
  city: string;
  children?: ReactNode;
}): ReactNode {
  const format = useFormat();
  const [name, office] = [format.company(agency), format.office(agency, city)];
  return (
    <Card gap="sm">
      <Inline gap="md">
        <Logo of={agency} />
        <Text variant="strong" grow>
          {name}
        </Text>
        {agency.ratingCount > 0 && <Rating average={agency.ratingAvg} count={agency.ratingCount} />}
      </Inline>
      <Row flat icon={MapPin} title={format.town(city)} subtitle={office} />
      <CallRow flat name={name} phone={agency.phone} />
      {children}
    </Card>
  );
}
