import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const NOT_SOURCE = /^(node_modules|dist|test|expo-env\.d\.ts|\..*|.*\.(test\.tsx?|tsbuildinfo))$/

function sourceFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(path.join(folder, entry.name)) : path.join(folder, entry.name),
    )
}

/** Runs `build` unless `output` was made from exactly these folders' present contents. */
export async function buildIfStale(output: string, folders: string[], build: () => Promise<void>): Promise<void> {
  const hash = createHash('sha256')
  for (const file of ['package.json', 'pnpm-lock.yaml', ...folders.flatMap(sourceFiles).sort()]) {
    hash.update(file).update(readFileSync(file))
  }
  const fingerprint = hash.digest('hex')
  const stamp = path.join('.cache', `${path.basename(output)}.built`)
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return
  rmSync(stamp, { force: true })
  await build()
  mkdirSync('.cache', { recursive: true })
  writeFileSync(stamp, fingerprint)
}
