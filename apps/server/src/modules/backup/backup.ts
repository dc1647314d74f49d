import { constants, existsSync } from 'node:fs'
import { chmod, copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises'
import path from 'node:path'
import { openStore, type Store } from '@leadcrm/db'
import { type Settings, sqliteFile } from '../../core/settings'
import { flush, makeFilesFolder, pathsOf } from '../files/disk'

export interface Copied {
  leads: number
  files: number
  /** Attachments whose file was already gone from the source. */
  missing_files: number
}

export function backUp(settings: Settings, folder: string): Promise<Copied> {
  return copyData(settings, { ...settings, dataDir: path.resolve(folder) }, snapshotLive)
}

/** A backup is a data folder, so restoring is the same copy the other way. */
export function restore(settings: Settings, folder: string): Promise<Copied> {
  return copyData({ ...settings, dataDir: path.resolve(folder) }, settings, snapshotAtRest)
}

async function copyData(from: Settings, to: Settings, snapshot: Snapshot): Promise<Copied> {
  if (from.databaseUrl) {
    throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump, and copy the files folder in DATA_DIR after it.')
  }
  if (!existsSync(sqliteFile(from))) throw new Error(`${from.dataDir} holds no Lead CRM database`)
  await mkdir(to.dataDir, { recursive: true, mode: 0o700 })
  if ((await readdir(to.dataDir)).length > 0)
    throw new Error(`${to.dataDir} is not empty. Choose a new or empty folder.`)

  // The database gets its name last, so a copy that was cut short is never taken for a whole one.
  const unfinished = `${sqliteFile(to)}.part`
  try {
    const copied = await snapshot(sqliteFile(from), unfinished, (source) =>
      withStore(unfinished, (copy) => copyFiles(source, from, copy, to)),
    )
    await flush(unfinished)
    await rename(unfinished, sqliteFile(to))
    await flush(to.dataDir)
    return copied
  } catch (error) {
    for (const name of await readdir(to.dataDir)) await rm(path.join(to.dataDir, name), { recursive: true })
    throw error
  }
}

/** Runs `then` with the source open, or with null if it was copied unopened. */
type Snapshot = (file: string, copy: string, then: (source: Store | null) => Promise<Copied>) => Promise<Copied>

const snapshotLive: Snapshot = (file, copy, then) =>
  withStore(file, async (source) => {
    await source.system.connection.run('vacuum into ?', [copy])
    return then(source)
  })

/** Opening a backup would fail on a read-only disk, and would upgrade it past the release that made it. */
const snapshotAtRest: Snapshot = async (file, copy, then) => {
  if (existsSync(`${file}-wal`)) return snapshotLive(file, copy, then)
  await copyFile(file, copy, constants.COPYFILE_FICLONE)
  await chmod(copy, 0o600)
  return then(null)
}

async function copyFiles(source: Store | null, from: Settings, copy: Store, to: Settings): Promise<Copied> {
  const { db } = copy.system
  const copied = { files: 0, missing_files: 0 }
  await makeFilesFolder(to)
  for (const { id, file_key, has_thumbnail } of await db
    .selectFrom('attachments')
    .select(['id', 'file_key', 'has_thumbnail'])
    .execute()) {
    try {
      for (const part of has_thumbnail ? (['thumbnail', 'original'] as const) : (['original'] as const)) {
        await copyFile(pathsOf(from, file_key)[part], pathsOf(to, file_key)[part], constants.COPYFILE_FICLONE)
        await flush(pathsOf(to, file_key)[part])
      }
      copied.files++
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error
      // Usually someone deleted it since the snapshot, and then the copy forgets it too.
      const row = source?.system.db.selectFrom('attachments').select('id').where('id', '=', id)
      if (!row || (await row.executeTakeFirst())) copied.missing_files++
      else await db.deleteFrom('attachments').where('id', '=', id).execute()
    }
  }
  const { leads } = await db.selectFrom('leads').select(db.fn.countAll<number>().as('leads')).executeTakeFirstOrThrow()
  return { leads, ...copied }
}

async function withStore<Result>(file: string, work: (store: Store) => Promise<Result>): Promise<Result> {
  const store = await openStore({ sqliteFile: file })
  return work(store).finally(store.close)
}
