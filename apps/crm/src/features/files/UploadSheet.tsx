import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import { type ComponentProps, type ReactNode, useState } from 'react'
import { Linking, View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { Banner } from '@/components/ui/Banner'
import type { Glyph } from '@/components/ui/Icon'
import { MenuRow } from '@/components/ui/MenuRow'
import { Sheet } from '@/components/ui/Sheet'
import { Txt } from '@/components/ui/Txt'
import { deviceFiles } from '@/platform/files'
import type { FileSource } from '@/platform/files.types'
import { UploadRows } from './UploadRows'
import { startUpload } from './uploads'

const SOURCES: Record<FileSource, { label: string; icon: Glyph }> = {
  document: { label: 'Choose a document', icon: FileText },
  library: { label: 'Choose a photo', icon: Images },
  camera: { label: 'Take a photo', icon: Camera },
}

const NOTICES = {
  camera_refused: {
    title: 'The camera is not allowed for this app',
    action: { label: 'Open settings', onPress: () => void Linking.openSettings() },
  },
  unreadable: { title: 'The file could not be read. Try again.' },
} satisfies Record<string, ComponentProps<typeof Banner>>

/** Closes by itself once all that was picked is stored. Closed sooner, the uploads carry on in the tab. */
export function UploadSheet({ leadId, onClose }: { leadId: string; onClose: () => void }): ReactNode {
  const online = useCanSave()
  const [notice, setNotice] = useState<keyof typeof NOTICES>()

  const pickFrom = async (source: FileSource): Promise<void> => {
    setNotice(undefined)
    const files = await deviceFiles.pick(source).catch(() => 'unreadable' as const)
    if (typeof files === 'string') return setNotice(files)
    const stored = await Promise.all(files.map((file) => startUpload(leadId, file)))
    if (stored.length > 0 && stored.every(Boolean)) onClose()
  }

  return (
    <Sheet open title="Upload" onClose={onClose}>
      <Txt variant="secondary" tone="secondary">
        Photos, PDF, Word, Excel or text, up to 25 MB each.
      </Txt>
      <UploadRows leadId={leadId} />
      {notice && <Banner tone="warning" {...NOTICES[notice]} />}
      <View>
        {deviceFiles.sources.map((source) => (
          <MenuRow key={source} {...SOURCES[source]} disabled={!online} onPress={() => pickFrom(source)} />
        ))}
      </View>
    </Sheet>
  )
}
