import { fileURLToPath } from 'node:url'
import { Command } from 'commander'
import { version } from '../../../package.json'
import { type RunningServer, startServer } from './app'
import { describeFailure, stopOnSignal } from './cli/command'
import { readSettings, type Settings } from './core/settings'
import { addAccountCommands } from './modules/accounts/commands'
import { addSendChatCommand } from './modules/intake/commands'

const webFolder = fileURLToPath(new URL('web', import.meta.url))

function serve(settings: Settings): Promise<RunningServer> {
  return startServer(settings, { webFolder })
}

const program = new Command('leadcrm')
  .description('Lead alerts and a small CRM for the clients of a website chat service')
  .version(version)

program
  .command('serve')
  .description('run the API, Socket.IO and the web CRM on one port')
  .action(async () => {
    const server = await serve(readSettings(process.env))
    stopOnSignal(server.stop)
    console.log(`Lead CRM is listening on ${server.url}`)
  })
addAccountCommands(program)
addSendChatCommand(program, () => ({}))

program.parseAsync().catch((error: unknown) => {
  console.error(`leadcrm: ${describeFailure(error)}`)
  process.exit(1)
})
