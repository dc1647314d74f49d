import type { Attachment } from '@leadcrm/contract/attachments'
import { BACKEND_URL } from '@/platform/backend'

const KB = 1024

/** "340 KB", "2.1 MB" */
export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KB)
  if (kilobytes < KB) return `${kilobytes} KB`
  return `${(bytes / KB / KB).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`
}

/** "PDF · 2.1 MB" */
export function typeAndSize({ file_name, size_bytes }: Attachment): string {
  return `${file_name.slice(file_name.lastIndexOf('.') + 1).toUpperCase()} · ${formatSize(size_bytes)}`
}

/** The server's links start with `/api`, as its address ends. */
export function onServer(link: string): string {
  return BACKEND_URL.replace(/\/api$/, '') + link
}
