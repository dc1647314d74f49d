const DOWNLOAD_START_MS = 60_000

/** Browsers only: saves what is at an address, or in memory, as a file. */
export function download(content: string | Blob, fileName: string): void {
  const href = typeof content === 'string' ? content : URL.createObjectURL(content)
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  if (href !== content) setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS)
}
