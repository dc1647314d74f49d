export { LeadScreen as default } from '@/features/leads/detail/LeadScreen'
