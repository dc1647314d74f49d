import { fileURLToPath } from 'node:url'
import { Command } from 'commander'
import { version } from '../../../package.json'
import { type RunningServer, type ServerOptions, startServer } from './app'
import { describeFailure, stopOnSignal } from './cli/command'
import { readSettings, type Settings } from './core/settings'
import { addAccountCommands } from './modules/accounts/commands'
import { addBackupCommands } from './modules/backup/commands'
import { addDemoCommand } from './modules/demo/commands'
import { randomChat } from './modules/demo/visitors'
import { addSendChatCommand } from './modules/intake/commands'

const webFolder = fileURLToPath(new URL('web', import.meta.url))

async function serve(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const server = await startServer(settings, { ...options, webFolder })
  stopOnSignal(server.stop)
  return server
}

const program = new Command('leadcrm')
  .description('Lead alerts and a small CRM for the clients of a website chat service')
  .version(version)

program
  .command('serve')
  .description('run the API, Socket.IO and the web CRM on one port')
  .action(async () => {
    const server = await serve(readSettings(process.env))
    console.log(`Lead CRM is listening on ${server.url}`)
  })
addDemoCommand(program, serve)
addAccountCommands(program)
addBackupCommands(program)
addSendChatCommand(program, () => randomChat(Date.now()).lead)

program.parseAsync().catch((error: unknown) => {
  console.error(`leadcrm: ${describeFailure(error)}`)
  process.exit(1)
})
