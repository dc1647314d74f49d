import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useCanSave } from '@/api/connection'
import { Banner } from '@/components/ui/Banner'

/** Goes in every form, to say why its Save is disabled. */
export function SavingOffline(): ReactNode {
  if (useCanSave()) return null
  return <Banner icon={WifiOff} title="You can't save while offline" message="What you type is kept on this device." />
}
