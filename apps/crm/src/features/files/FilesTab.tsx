import type { Lead } from '@leadcrm/contract/leads'
import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactNode } from 'react'
import { EmptyState } from '@/components/ui/States'

export function FilesTab(_props: { lead: Lead }): ReactNode {
  return <EmptyState icon={Paperclip} message="No files yet." />
}
