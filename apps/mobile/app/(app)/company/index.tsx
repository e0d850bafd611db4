export { CompanyScreen as default } from '@/features/identity/company/CompanyScreen';
