import { once } from 'node:events'
import { createRequire } from 'node:module'
import { Worker } from 'node:worker_threads'

// Text, so that it runs alike from the source and from the bundle. JSON crosses threads sooner than a cloned array.
const THREAD_PROGRAM = `
  const { parentPort, workerData } = require('node:worker_threads')
  const database = new (require(workerData.addon))(workerData.file, { readonly: true })
  database.pragma('temp_store = MEMORY')
  database.pragma('cache_size = -8000')
  const statements = new Map()
  parentPort.on('message', (query) => {
    if (!query) return database.close(), parentPort.close()
    try {
      if (!statements.has(query.sql)) statements.set(query.sql, database.prepare(query.sql).raw())
      parentPort.postMessage(JSON.stringify(statements.get(query.sql).all(query.parameters)))
    } catch ({ code, message }) {
      parentPort.postMessage({ code, message })
    }
  })
`

export interface SqliteThread {
  /** Each row as a list of values. The thread keeps every statement prepared, so there must be few kinds. */
  all(sql: string, parameters: unknown[]): Promise<unknown[][]>
  close(): Promise<void>
}

/** A connection on another core, for reads that would hold up requests. It starts when first needed. */
export function sqliteThread(file: string): SqliteThread {
  const waiting: { resolve: (rows: unknown[][]) => void; reject: (error: unknown) => void }[] = []
  let worker: Worker | undefined

  function start(): Worker {
    const workerData = { file, addon: createRequire(import.meta.url).resolve('better-sqlite3') }
    return new Worker(THREAD_PROGRAM, {
      eval: true,
      execArgv: [],
      workerData,
      resourceLimits: { maxYoungGenerationSizeMb: 4 },
    })
      .on('message', (answer: string | object) => {
        const { resolve, reject } = waiting.shift()!
        if (typeof answer === 'string') resolve(JSON.parse(answer))
        else reject(Object.assign(new Error(), answer))
      })
      .on('error', (error: unknown) => {
        worker = undefined
        for (const { reject } of waiting.splice(0)) reject(error)
      })
  }

  return {
    all: (sql, parameters) =>
      new Promise((resolve, reject) => {
        worker ??= start()
        worker.postMessage({ sql, parameters })
        waiting.push({ resolve, reject })
      }),
    async close(): Promise<void> {
      if (!worker) return
      worker.postMessage(null)
      await once(worker, 'exit').catch(() => undefined)
    },
  }
}
