import PenLine from 'lucide-react-native/icons/pen-line'
import type { ReactNode } from 'react'
import { Banner } from '@/components/ui/Banner'
import { ChangeList } from './ChangeList'
import { typedChanges } from './form-values'
import { useLeadDraft } from './use-lead-form'

/** What was being typed into a lead when someone deleted it, so that it can be copied elsewhere. */
export function StrandedEdit({ leadId }: { leadId: string }): ReactNode {
  const { draft, clear } = useLeadDraft(leadId)
  if (!draft) return null
  return (
    <Banner icon={PenLine} title="Your changes were not saved" action={{ label: 'Discard', onPress: clear }}>
      <ChangeList changes={{ ...draft.setAside, ...typedChanges(draft.start, draft.values) }} />
    </Banner>
  )
}
