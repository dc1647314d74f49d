export { RootFrame as default } from '@/features/shell/RootFrame'
