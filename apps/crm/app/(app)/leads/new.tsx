export { NewLeadScreen as default } from '@/features/leads/form/NewLeadScreen'
