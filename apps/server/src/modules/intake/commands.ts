import { readFile } from 'node:fs/promises'
import { buffer } from 'node:stream/consumers'
import type { Command } from 'commander'
import { prints } from '../../cli/command'
import { parseJsonObject } from '../../http/request'
import { type IntakeAddress, sendChat } from './send-chat'

/** `sample` is sent when there is no file and nothing is piped in. */
export function addSendChatCommand(program: Command, sample: () => object): void {
  prints(
    program
      .command('send-chat')
      .description('stand-in operator: post one chat lead, filling in missing ids and times')
      .argument('[file]', 'the lead as JSON (default: standard input, or else a sample chat)')
      .requiredOption('--url <url>', "the server's address")
      .requiredOption('--key <key>', "the account's intake key")
      .requiredOption('--website <id>'),
    async (address: IntakeAddress, [file]: string[]) => {
      const bytes = await readInput(file)
      const lead = await sendChat(address, bytes ? parseJsonObject(bytes) : sample(), Date.now())
      return { json: lead, text: `Sent ${lead.name}: lead ${lead.id}` }
    },
  )
}

async function readInput(file: string | undefined): Promise<Buffer | null> {
  if (!file && process.stdin.isTTY) return null
  const bytes = await (file && file !== '-' ? readFile(file) : buffer(process.stdin))
  if (bytes.length === 0 && file) throw new Error(`${file} is empty`)
  return bytes.length > 0 ? bytes : null
}
