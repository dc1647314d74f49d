import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'
import { findPostgres } from './apps/server/test/postgres.ts'

const hasPostgres = findPostgres() !== undefined
if (!hasPostgres) {
  if (process.env.REQUIRE_POSTGRES) throw new Error("PostgreSQL's server programs are required, and were not found")
  console.warn("PostgreSQL's server programs are not installed, so the server's tests run on SQLite alone.")
}

// A *.db.test.ts file runs on each database, a *.postgres.test.ts file on that one, and any other on SQLite.
const ON_EACH_DATABASE = 'apps/server/**/*.db.test.ts'
const ON_POSTGRES = 'apps/server/**/*.postgres.test.ts'
const shared = { testTimeout: 60_000, hookTimeout: 60_000, expect: { poll: { timeout: 20_000 } }, isolate: false }

const APP_SOURCE = fileURLToPath(new URL('apps/crm/src', import.meta.url))

export default defineConfig({
  test: {
    globalSetup: 'apps/server/test/build-setup.ts',
    projects: [
      { resolve: { alias: { '@': APP_SOURCE } }, test: { name: 'app', include: ['apps/crm/src/**/*.test.ts'] } },
      {
        test: {
          ...shared,
          name: 'sqlite',
          include: ['apps/server/**/*.test.ts', 'packages/*/src/**/*.test.ts'],
          exclude: [ON_POSTGRES, '**/node_modules/**'],
        },
      },
      ...(hasPostgres
        ? [
            {
              test: {
                ...shared,
                name: 'postgres',
                include: [ON_EACH_DATABASE, ON_POSTGRES],
                globalSetup: 'apps/server/test/postgres-setup.ts',
              },
            },
          ]
        : []),
    ],
  },
})
