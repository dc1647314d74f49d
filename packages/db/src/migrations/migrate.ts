import type { Connection, Engine } from '../engine'
import { ddlFor, type Migration } from './ddl'
import { firstRelease } from './first'

/** A database's format version is the number of these that it has had. A released one is never edited. */
const MIGRATIONS: Migration[] = [firstRelease]

export function migrate(engine: Engine): Promise<void> {
  return engine.transact('migrate', async (connection: Connection) => {
    await connection.run('create table if not exists format_versions (version integer primary key)', [])
    const { rows } = await connection.run<{ version: number | null }>(
      'select max(version) as version from format_versions',
      [],
    )
    const current = rows[0]?.version ?? 0
    if (current > MIGRATIONS.length) {
      throw new Error(
        `This database has format ${current}, from a newer release; this one reads up to ${MIGRATIONS.length}. Upgrade leadcrm.`,
      )
    }
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < current) continue
      for (const statement of migration(ddlFor(connection.dialect))) await connection.run(statement, [])
      await connection.run(`insert into format_versions values (${index + 1})`, [])
    }
  })
}
