import type { Organization } from '@intercity/core/contract/identity/organizations';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Rating } from '@/components/Rating';
import { Row } from '@/components/Row';
import { CallRow } from '@/features/sales';
import { useFormat } from '@/lib/format';
import { officeAddress } from './town';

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
  return (
    <Card gap="sm">
      <Row
        flat
        icon={MapPin}
        title={agency.name}
        subtitle={officeAddress(agency, city, format)}
        trailing={agency.ratingCount > 0 && <Rating average={agency.ratingAvg} count={agency.ratingCount} />}
      />
      <CallRow flat name={agency.name} phone={agency.phone} />
      {children}
    </Card>
  );
}
