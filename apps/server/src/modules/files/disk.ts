import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { Settings } from '../../core/settings'

/** Where one upload lives. A stored file is never changed, and no name on disk comes from a user. */
export interface FilePaths {
  /** While it arrives. */
  partial: string
  original: string
  thumbnail: string
}

export function filesFolder({ dataDir }: Settings): string {
  return path.join(dataDir, 'files')
}

export function pathsOf(settings: Settings, fileKey: string): FilePaths {
  const original = path.join(filesFolder(settings), fileKey)
  return { partial: `${original}.part`, original, thumbnail: `${original}.thumb` }
}

export async function makeFilesFolder(settings: Settings): Promise<void> {
  if (await mkdir(filesFolder(settings), { recursive: true, mode: 0o700 })) await flush(settings.dataDir)
}

/** Once this resolves, the files survive a power cut, so a row may point at them. */
export async function settleOnDisk(paths: FilePaths, thumbnail: Buffer | null): Promise<void> {
  if (thumbnail) await writeFile(paths.thumbnail, thumbnail, { flag: 'wx', flush: true })
  await flush(paths.partial)
  await rename(paths.partial, paths.original)
  await flush(path.dirname(paths.original))
}

export async function eraseFromDisk(settings: Settings, fileKey: string): Promise<void> {
  await Promise.all(Object.values(pathsOf(settings, fileKey)).map((file: string) => rm(file, { force: true })))
}

export async function flush(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder)
  await handle.sync().finally(() => handle.close())
}
