import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

/** Android passes shared text to the other app through a 1 MB buffer, and fails if it overflows. */
const LONGEST_INLINE = 50_000

/** Opens the system's share sheet with the text, or with a file of it if it is long. */
export async function shareText(text: string, fileName: string): Promise<void> {
  if (text.length <= LONGEST_INLINE) return void (await Share.share({ message: text }))
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' })
}
