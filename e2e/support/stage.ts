import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'

export type Stage = Awaited<ReturnType<typeof startStage>>

/** The real server on a free port, serving dist/web. Its controls are listed in apps/server/test/stage.ts. */
export async function startStage() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/test/stage.ts'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(server, 'exit')
  const { url, control } = await new Promise<{ url: string; control: string }>((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => line.startsWith('{"url"') && resolve(JSON.parse(line)))
    void exited.then(([code]) => reject(new Error(`The server exited with ${code} before it was ready`)))
  })

  return {
    url,
    async control(name: string, input: object = {}): Promise<any> {
      const response = await fetch(`${control}/${name}`, { method: 'POST', body: JSON.stringify(input) })
      if (!response.ok) throw new Error(`${name}: ${await response.text()}`)
      return response.json()
    },
    async stop() {
      server.kill()
      await exited
    },
  }
}
