import { editCompany } from '@intercity/core/contract/identity/company';
import { listStaff } from '@intercity/core/contract/identity/staff';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { DeskSection } from '@/components/desk';

/** What a manager has besides the company's daily work. */
export const COMPANY_SECTIONS: DeskSection[] = [
  { href: '/company/money', label: 'company.money.title', icon: ChartColumn, needs: editCompany },
  { href: '/company/staff', label: 'company.staff.title', icon: UsersRound, needs: listStaff },
  { href: '/company', label: 'company.details.title', icon: Store, needs: editCompany },
];
