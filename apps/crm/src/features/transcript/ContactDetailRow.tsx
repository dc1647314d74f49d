import { isEmail, readPhone } from '@leadcrm/contract/contact'
import type { Lead } from '@leadcrm/contract/leads'
import { useMutation } from '@tanstack/react-query'
import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useCanSave } from '@/api/connection'
import { updateLead } from '@/api/generated'
import { messageOf } from '@/api/problem'
import { Button } from '@/components/ui/Button'
import { showToast } from '@/components/ui/Toast'
import { showSavedLead } from '@/features/leads/lead-queries'
import { useContact } from '@/features/leads/use-contact'
import { completionHaptic } from '@/theme/haptics'
import type { ContactDetail } from './contact-details'
import { DetailRow } from './DetailRow'

const KINDS = {
  phone: { name: 'Phone', icon: Phone, channel: 'call', verb: 'Call', usable: readPhone },
  email: { name: 'Email', icon: Mail, channel: 'email', verb: 'Email', usable: isEmail },
} as const

interface ContactDetailRowProps {
  lead: Lead
  detail: ContactDetail
  onShow: () => void
}

/** A phone or email from the chat. It is offered for saving while the lead has no usable one, and never saved unasked. */
export function ContactDetailRow({ lead, detail: { kind, value }, onShow }: ContactDetailRowProps): ReactNode {
  const { name, icon, channel, verb, usable } = KINDS[kind]
  const online = useCanSave()
  const contact = useContact(lead)
  const save = useMutation({
    mutationFn: () => updateLead({ path: { id: lead.id }, body: { version: lead.version, [kind]: value } }),
    onSuccess: (saved) => {
      completionHaptic()
      showSavedLead(saved)
      showToast(`${name} saved`)
    },
    onError: (problem) => {
      if (problem.lead) showSavedLead(problem.lead)
      showToast(`${name} not saved. ${problem.fields?.[kind] ?? messageOf(problem)}`)
    },
  })

  return (
    <DetailRow icon={icon} text={value} onShow={onShow}>
      {usable(lead[kind] ?? '') ? (
        <Button
          key="contact"
          variant="plain"
          label={verb}
          aria-label={`${verb} ${value}`}
          onPress={() => contact.start(channel, value)}
        />
      ) : (
        <Button
          key="save"
          variant="plain"
          label={`Use as ${kind}`}
          busy={save.isPending}
          onPress={() => (online ? save.mutate() : showToast("You can't edit while offline"))}
        />
      )}
    </DetailRow>
  )
}
