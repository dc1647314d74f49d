export { SetPasswordScreen as default } from '@/features/session/SetPasswordScreen'
