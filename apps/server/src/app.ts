import { type Backend, type BackendOptions, openBackend } from './core/backend'
import { type Job, repeat } from './core/jobs'
import { localUrl, type Settings } from './core/settings'
import { HOUR } from './core/time'
import { API_PREFIX, apiHandler } from './http/api'
import { healthRoute } from './http/health'
import { createDrain, createHttpServer, listen } from './http/listen'
import { withOpenApi } from './http/openapi'
import type { Route } from './http/route'
import { webHandler } from './http/web'
import { accountRoutes } from './modules/accounts/routes'
import { eraseDeleted } from './modules/activity/deleted'
import { activityRoutes } from './modules/activity/routes'
import { adminRoutes } from './modules/admin/routes'
import { eventRoutes } from './modules/events/routes'
import { exportRoutes } from './modules/export/routes'
import { eraseLooseFiles } from './modules/files/loose-files'
import { fileRoutes } from './modules/files/routes'
import { intakeRoutes } from './modules/intake/routes'
import { startIndexUpkeep } from './modules/leads/index-upkeep'
import { leadRoutes } from './modules/leads/routes'
import { mentionRoutes } from './modules/mentions/routes'
import { noteRoutes } from './modules/notes/routes'
import { eraseOldPushes } from './modules/pushes/devices'
import { startRelay } from './modules/pushes/relay'
import { pushRoutes } from './modules/pushes/routes'
import { reportRoutes } from './modules/reports/routes'
import { startIndexing } from './modules/search/indexer'
import { searchRoutes } from './modules/search/routes'
import { startRinging } from './modules/reminders/ringing'
import { reminderRoutes } from './modules/reminders/routes'
import { createGuards } from './modules/sessions/guards'
import { sessionRoutes } from './modules/sessions/routes'
import { eraseExpiredSessions } from './modules/sessions/tokens'
import { taskRoutes } from './modules/tasks/routes'
import { transcriptRoutes } from './modules/transcript/routes'
import { startOutbox } from './realtime/outbox'
import { attachSockets } from './realtime/sockets'

export function allRoutes(backend: Backend): Route[] {
  return withOpenApi([
    healthRoute(backend),
    ...sessionRoutes(backend),
    ...accountRoutes(backend),
    ...intakeRoutes,
    ...leadRoutes,
    ...transcriptRoutes,
    ...mentionRoutes(backend),
    ...searchRoutes,
    ...eventRoutes,
    ...noteRoutes,
    ...taskRoutes,
    ...activityRoutes,
    ...pushRoutes(backend),
    ...fileRoutes(backend),
    ...reportRoutes(backend),
    ...exportRoutes(backend),
    ...adminRoutes,
    ...reminderRoutes(backend),
  ])
}

function startJobs(backend: Backend): Job[] {
  const tidying = repeat(backend.log, 'Tidying', HOUR, async () => {
    await eraseExpiredSessions(backend)
    await eraseDeleted(backend)
    if (await eraseLooseFiles(backend)) tidying.wake()
    if (await eraseOldPushes(backend)) tidying.wake()
  })
  return [
    tidying,
    startRinging(backend),
    startIndexing(backend),
    startIndexUpkeep(backend),
    ...(backend.settings.pushRelayUrl ? [startRelay(backend)] : []),
  ]
}

export interface ServerOptions extends BackendOptions {
  /** The built web CRM. */
  webFolder?: string
  beforeListening?(backend: Backend): Promise<void>
}

export interface RunningServer {
  url: string
  backend: Backend
  /** Finishes the requests in flight, then closes the database. */
  stop(): Promise<void>
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const backend = await openBackend({ ...settings }, options)
  const guards = createGuards(backend)
  const api = apiHandler(backend, guards, allRoutes(backend))
  const web = webHandler(options.webFolder)

  const server = createHttpServer((request, response) =>
    (request.url?.startsWith(`${API_PREFIX}/`) ? api : web)(request, response),
  )
  const drain = createDrain(server)
  try {
    await options.beforeListening?.(backend)
    backend.settings.port = await listen(server, settings)
  } catch (error) {
    await backend.store.close()
    throw error
  }
  const sockets = attachSockets(server, backend, guards)
  const outbox = startOutbox(backend, sockets)
  const jobs = startJobs(backend)

  return {
    url: localUrl(backend.settings),
    backend,
    async stop(): Promise<void> {
      await Promise.all(jobs.map((job) => job.stop()))
      // Events of the last requests stay in the outbox, and go out when clients have reconnected.
      await outbox.stop()
      await sockets.close()
      await drain()
      await backend.store.close()
    },
  }
}
