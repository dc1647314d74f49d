export type FileSource = 'document' | 'library' | 'camera'

interface Transfer {
  headers: Record<string, string>
  /** Sent before the file. */
  fields: Record<string, string>
  signal: AbortSignal
  /** From 0 to 1. */
  onProgress: (share: number) => void
}

export interface PickedFile {
  name: string
  size: number
  /** Posts it as a form's `file` field. Resolves with any answer; rejects if none came, or when cancelled. */
  post(url: string, transfer: Transfer): Promise<{ status: number; body: string }>
}

export interface RemoteFile {
  id: string
  url: string
  file_name: string
  mime: string
}

export interface DeviceFiles {
  sources: FileSource[]
  /** Empty if the user backs out. */
  pick(source: FileSource): Promise<PickedFile[] | 'camera_refused'>
  /** A phone hands the file to another app; a browser downloads it. */
  open(file: RemoteFile): Promise<void>
  /** Removes the copies that `open` made. */
  forgetOpened(): void
}
