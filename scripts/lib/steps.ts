import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

export const APP = 'apps/crm'
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

export interface Step {
  title: string
  /** A shell command. The workspace's own programs are on its path. */
  command: string
  cwd?: string
  env?: Record<string, string>
}

function optionsFor({ cwd = '.', env }: Step): SpawnOptions {
  const bins = [cwd, '.'].map((folder) => path.resolve(folder, 'node_modules/.bin'))
  return { cwd, shell: true, env: { ...process.env, ...env, PATH: [...bins, process.env.PATH].join(path.delimiter) } }
}

/** Shows the step's output as it comes, and ends this process if the step fails. */
export async function run(step: Step): Promise<void> {
  console.log(`▸ ${step.title}`)
  const [code] = await once(spawn(step.command, { ...optionsFor(step), stdio: 'inherit' }), 'close')
  if (code !== 0) process.exit(code ?? 1)
}

/** Runs all the steps, `atOnce` at a time, and prints each one's output whole. Any failure fails this process. */
export async function runAll(steps: Step[], atOnce: number): Promise<void> {
  const waiting = steps.values()
  const failed: string[] = []
  async function work(): Promise<void> {
    for (const step of waiting) {
      console.log(`▸ ${step.title}…`)
      const started = performance.now()
      const child = spawn(step.command, { ...optionsFor(step), stdio: ['ignore', 'pipe', 'pipe'] })
      const output: Buffer[] = []
      for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk: Buffer) => output.push(chunk))
      const [code] = await once(child, 'close')
      const seconds = Math.round((performance.now() - started) / 1000)
      console.log(`${Buffer.concat(output)}${code === 0 ? '✓' : '✗'} ${step.title} (${seconds} s)`)
      if (code !== 0) failed.push(step.title)
    }
  }
  await Promise.all(Array.from({ length: atOnce }, work))
  if (failed.length > 0) {
    console.error(`Failed: ${failed.join(', ')}`)
    process.exitCode = 1
  }
}
