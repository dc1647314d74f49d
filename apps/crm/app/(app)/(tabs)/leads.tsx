export { LeadsHomeScreen as default } from '@/features/leads/LeadsHomeScreen'
