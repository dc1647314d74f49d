export { AccountScreen as default } from '@/features/admin/AccountScreen'
