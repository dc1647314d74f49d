import { download } from './browser-download'

/** Downloads the text as a file. */
export async function shareText(text: string, fileName: string): Promise<void> {
  download(new Blob([text], { type: 'text/plain;charset=utf-8' }), fileName)
}
