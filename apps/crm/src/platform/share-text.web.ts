const DOWNLOAD_START_MS = 60_000

/** Downloads the text as a file. */
export async function shareText(text: string, fileName: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }))
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click()
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_START_MS)
}
