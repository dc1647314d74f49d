import path from 'node:path'
import { z } from 'zod'

function wholeNumber(most: number, expected: string) {
  return z.string().regex(/^\d+$/, expected).transform(Number).pipe(z.number().max(most, expected))
}

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .refine((url: string) => !/^[^/]*\/\/[^/]*@/.test(url), 'must not hold a user name or password')
  .transform((url: string) => url.replace(/\/+$/, ''))

const environment = z.object({
  PORT: wholeNumber(65535, 'must be a number from 0 to 65535').default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: z.stringbool('must be on or off').default(false),
  PUSH_RELAY_URL: webAddress.optional(),
  PUSH_IOS_TOPIC: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1e9, 'must be a whole number, or 0 for no limit').default(6000),
})

export interface Settings {
  port: number
  host: string
  dataDir: string
  databaseUrl?: string
  /** Keeps the database in memory instead of in `dataDir`. */
  inMemory?: boolean
  publicUrl?: string
  trustProxy: boolean
  pushRelayUrl?: string
  pushIosTopic?: string
  rateLimitPerMinute: number
}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).filter(([, value]) => value)
  const { data, error } = environment.safeParse(Object.fromEntries(given))
  if (error) throw new Error(`${String(error.issues[0]!.path[0])} ${error.issues[0]!.message}`)
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    pushRelayUrl: data.PUSH_RELAY_URL,
    pushIosTopic: data.PUSH_IOS_TOPIC,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
  }
}

/** Where a browser on this machine finds the server. */
export function localUrl({ host, port }: Settings): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`
}

export function publicUrl(settings: Settings): string {
  return settings.publicUrl ?? localUrl(settings)
}

export function sqliteFile({ dataDir }: Settings): string {
  return path.join(dataDir, 'leadcrm.sqlite')
}
