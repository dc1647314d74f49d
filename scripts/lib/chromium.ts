import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** CHROMIUM_PATH, else one on the PATH. With neither, Playwright uses its own. */
export function chromiumPath(): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? []
  const onPath = BROWSER_NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  return process.env.CHROMIUM_PATH || onPath
}
