import {
  type CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  type KyselyPlugin,
  type LimitNode,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely'
import type { Connection } from './engine'

/** SQLite plans a statement afresh on every run if its LIMIT is a bare parameter, which can cost more than the run. */
class PlanOnceCompiler extends SqliteQueryCompiler {
  protected override visitLimit({ limit }: LimitNode): void {
    this.append('limit +')
    this.visitNode(limit)
  }
}

const DIALECTS = {
  sqlite: { Adapter: SqliteAdapter, Compiler: PlanOnceCompiler, Introspector: SqliteIntrospector },
  postgres: { Adapter: PostgresAdapter, Compiler: PostgresQueryCompiler, Introspector: PostgresIntrospector },
}

/** Kysely builds the queries; the engine keeps the connections and transactions. */
class LentConnectionDriver extends DummyDriver {
  constructor(private readonly connection: Connection) {
    super()
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: ({ sql, parameters }: CompiledQuery) => this.connection.run(sql, parameters),
      streamQuery: () => {
        throw new Error('Read large results page by page')
      },
    }
  }

  override async beginTransaction(): Promise<void> {
    throw new Error('Start transactions through the store')
  }
}

export function builderOn<Tables>(connection: Connection, plugins: KyselyPlugin[] = []): Kysely<Tables> {
  const { Adapter, Compiler, Introspector } = DIALECTS[connection.dialect]
  return new Kysely<Tables>({
    plugins,
    dialect: {
      createDriver: () => new LentConnectionDriver(connection),
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
      createIntrospector: (db) => new Introspector(db),
    },
  })
}
