export { EditLeadScreen as default } from '@/features/leads/form/EditLeadScreen'
