import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { showToast } from '@/components/ui/Toast'
import { askNotificationPermission } from '@/platform/notification-permission'
import { themedStyles } from '@/theme/use-theme'
import { ExactAlarmNotice } from './PermissionNotices'
import { ringer } from './ringer'

/** Time enough to lock the phone or turn to another window. */
const TEST_DELAY_SECONDS = 5

async function sendTest(): Promise<void> {
  if ((await askNotificationPermission()) !== 'granted') {
    return showToast('Notifications are off, so reminders show only inside the app')
  }
  await ringer.ringTest({ title: 'Test reminder', body: 'Reminders ring on this device.' }, TEST_DELAY_SECONDS * 1000)
  showToast(`A test reminder will ring in ${TEST_DELAY_SECONDS} seconds`)
}

export function ReminderSettings(): ReactNode {
  const styles = useStyles()
  return (
    <>
      <ExactAlarmNotice always />
      <Button
        label="Send a test reminder"
        icon={BellRing}
        frameStyle={styles.test}
        onPress={() => sendTest().catch(() => showToast('This device refused the test reminder'))}
      />
    </>
  )
}

const useStyles = themedStyles((_colors, wide) => ({ test: { alignSelf: wide ? 'flex-start' : 'stretch' } }))
