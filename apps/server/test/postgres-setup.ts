import type { TestProject } from 'vitest/node'
import { findPostgres, startPostgres } from './postgres'

declare module 'vitest' {
  export interface ProvidedContext {
    postgresUrl?: string
  }
}

export default async function setup(project: TestProject) {
  const postgres = await startPostgres(findPostgres()!)
  project.provide('postgresUrl', postgres.url)
  return postgres.stop
}
