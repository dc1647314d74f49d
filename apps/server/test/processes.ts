import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'

const BUILT = fileURLToPath(new URL('../../../dist/leadcrm.js', import.meta.url))

type Env = Record<string, string>

/** Runs a command of the built program to its end, with no settings but those given. */
export function leadcrm(args: string[], env: Env, input: string | Buffer = '', bin = BUILT) {
  return new Promise<{ code: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(process.execPath, [bin, ...args], { env }, (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, stdout, stderr }),
    )
    child.stdin!.on('error', () => {}).end(input)
  })
}

export async function leadcrmJson(args: string[], env: Env, input?: string | Buffer, bin = BUILT): Promise<any> {
  const { code, stdout, stderr } = await leadcrm([...args, '--json'], env, input, bin)
  if (code !== 0) throw new Error(stderr)
  return JSON.parse(stdout)
}

export type ServerProcess = Awaited<ReturnType<typeof launch>>

/** Starts `serve` or `demo` of the built program, and resolves once it has printed its address. */
export async function launch(env: Env, args = ['serve'], bin = BUILT) {
  const child = spawn(process.execPath, [bin, ...args], { env: { PORT: '0', ...env } })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
  const ended = once(child, 'close')
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => /http:\S+/.test(line) && resolve(/http:\S+/.exec(line)![0]))
    void ended.then(() => reject(new Error(output)))
  })
  return {
    url,
    child,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal)
      return (await ended)[0]
    },
  }
}
