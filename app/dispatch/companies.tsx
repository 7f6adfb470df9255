export { CompaniesConsole as default } from '@/components/companies/CompaniesConsole';
