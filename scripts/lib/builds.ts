import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { build } from 'esbuild'
import manifest from '../../package.json'
import { buildIfStale } from './staleness'
import { APP, EXPO_ENV, run } from './steps'

const WEB = 'dist/web'

export function buildServer(): Promise<void> {
  return buildIfStale(manifest.bin.leadcrm, ['apps/server', 'packages'], async () => {
    console.log('▸ Building the server')
    await build({
      entryPoints: ['apps/server/src/main.ts'],
      outfile: manifest.bin.leadcrm,
      bundle: true,
      platform: 'node',
      target: 'node20.19',
      format: 'esm',
      // Native addons cannot be bundled, which is why they alone are the package's dependencies.
      external: Object.keys(manifest.dependencies),
      banner: {
        js: "#!/usr/bin/env node\nconst require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
      },
      logLevel: 'warning',
    })
  })
}

export function buildWeb(): Promise<void> {
  return buildIfStale(WEB, [APP, 'packages/contract'], async () => {
    await rm(WEB, { recursive: true, force: true })
    await run({
      title: 'Building the web CRM',
      command: `expo export --platform web --output-dir ../../${WEB}`,
      cwd: APP,
      env: EXPO_ENV,
    })
    const files = await readdir(WEB, { recursive: true })
    await Promise.all(
      files.filter((file) => /\.(js|css|html|ttf)$/.test(file)).map((file) => compress(path.join(WEB, file))),
    )
  })
}

/** The server sends these copies as they are. */
async function compress(file: string): Promise<void> {
  const content = await readFile(file)
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }))
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  )
}
