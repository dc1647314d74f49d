import type { Lead } from '@leadcrm/contract/leads'
import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { type ComponentType, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { LEAD_TABS, type LeadTab } from '@/components/common/lead-links'
import { Page } from '@/components/ui/Page'
import { TabStrip } from '@/components/ui/TabStrip'
import { ActivityTab } from '@/features/activity/ActivityTab'
import { FilesTab } from '@/features/files/FilesTab'
import { TranscriptTab } from '@/features/transcript/TranscriptTab'
import { goBack } from '@/lib/navigation'
import { useHotkeys } from '@/lib/use-hotkeys'
import { size, space } from '@/theme/tokens'
import { themedStyles, useRoomy, useWide } from '@/theme/use-theme'
import { LeadLoader } from '../LeadLoader'
import { InfoTab } from './InfoTab'
import { LeadHeader } from './LeadHeader'
import { useMarkRead } from './use-mark-read'

const TABS: Record<LeadTab, { label: string; Content: ComponentType<{ lead: Lead }> }> = {
  info: { label: 'Info', Content: InfoTab },
  transcript: { label: 'Transcript', Content: TranscriptTab },
  activity: { label: 'Activity', Content: ActivityTab },
  files: { label: 'Files', Content: FilesTab },
}

export function LeadScreen(): ReactNode {
  const wide = useWide()
  useHotkeys({ Escape: () => (wide ? router.navigate('/leads') : goBack('/leads')) }, useIsFocused())
  return <LeadLoader>{(lead) => <LeadBody lead={lead} />}</LeadLoader>
}

function LeadBody({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles()
  const wide = useWide()
  const roomy = useRoomy()
  const asked = useLocalSearchParams<{ tab?: string }>().tab
  // A chat lead opens at what the visitor said, unless there is no signal to load it with.
  const [openedOnline] = useState(useCanSave())
  const chat = lead.source === 'chat'
  const usual = chat && (openedOnline || roomy) ? 'transcript' : roomy ? 'activity' : 'info'
  const offered = LEAD_TABS.filter((name) => name !== 'info' || !roomy)
  const tab = offered.find((name) => name === asked) ?? usual
  const { label, Content } = TABS[tab]
  useMarkRead(lead)

  return (
    <Page>
      <LeadHeader lead={lead} />
      <TabStrip
        label="Lead"
        spread={!wide}
        tabs={offered.map((value) => ({ value, label: TABS[value].label }))}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen, message: undefined, task: undefined, note: undefined })}
        style={styles.tabs}
      />
      <View style={styles.columns}>
        <View role="tabpanel" aria-label={label} style={styles.panel}>
          <Content lead={lead} />
        </View>
        {roomy && (
          <View role="region" aria-label="Info" style={styles.aside}>
            <InfoTab lead={lead} />
          </View>
        )}
      </View>
    </Page>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  tabs: { paddingHorizontal: wide ? 14 : space.xs, paddingTop: wide ? 0 : space.xs },
  columns: { flex: 1, flexDirection: 'row' },
  panel: { flex: 1 },
  aside: { width: size.info, borderLeftWidth: 1, borderColor: colors.hairline },
}))
