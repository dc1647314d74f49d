import { LEAD_STATUSES, type Lead, type LeadStatus, STATUS_LABELS } from '@leadcrm/contract/leads'
import { useMutation } from '@tanstack/react-query'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { updateLead } from '@/api/generated'
import { messageOf } from '@/api/problem'
import { STATUS_LOOKS, StatusBadge } from '@/components/common/StatusBadge'
import { Icon } from '@/components/ui/Icon'
import { MenuRow } from '@/components/ui/MenuRow'
import { Sheet } from '@/components/ui/Sheet'
import { Tappable } from '@/components/ui/Tappable'
import { showToast } from '@/components/ui/Toast'
import { askAboutOpenTasks } from '@/features/follow-up/OpenTasksSheet'
import { completionHaptic } from '@/theme/haptics'
import { radius } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { showSavedLead } from '../lead-queries'

export function StatusPicker({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles()
  const online = useCanSave()
  const [open, setOpen] = useState(false)
  const change = useMutation({
    mutationFn: (status: LeadStatus) => updateLead({ path: { id: lead.id }, body: { version: lead.version, status } }),
    onSuccess: (saved) => {
      completionHaptic()
      showSavedLead(saved)
      askAboutOpenTasks(saved)
    },
    onError: (problem) => {
      if (problem.lead) showSavedLead(problem.lead)
      showToast(`Status not changed. ${messageOf(problem)}`)
    },
  })
  const shown = change.isPending ? change.variables : lead.status

  const choose = (status: LeadStatus): void => {
    setOpen(false)
    if (status !== shown) change.mutate(status)
  }

  return (
    <>
      <Tappable
        aria-label={`Status: ${STATUS_LABELS[shown]}`}
        aria-haspopup="dialog"
        aria-busy={change.isPending}
        feedback="fade"
        onPress={() => (online ? setOpen(!change.isPending) : showToast("You can't change the status while offline"))}
        style={styles.pill}
      >
        <StatusBadge large status={shown} />
        <Icon glyph={ChevronDown} size={14} />
      </Tappable>
      <Sheet open={open} title="Change status" onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label="Status">
          {LEAD_STATUSES.map((status) => (
            <MenuRow
              key={status}
              {...STATUS_LOOKS[status]}
              label={STATUS_LABELS[status]}
              checked={status === shown}
              onPress={() => choose(status)}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  pill: {
    minHeight: wide ? 28 : 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.full,
    backgroundColor: colors.panel,
  },
}))
