import type { Command } from 'commander'
import { prints } from '../../cli/command'
import { readSettings } from '../../core/settings'
import { backUp, restore } from './backup'

const COMMANDS = [
  ['backup', 'copy the embedded database and the files into a new folder, while the server runs', backUp],
  ['restore', 'copy a backup into DATA_DIR, which must be empty', restore],
] as const

export function addBackupCommands(program: Command): void {
  for (const [name, description, copy] of COMMANDS) {
    prints(program.command(name).description(description).argument('<dir>'), async (_options, [folder]) => {
      const json = await copy(readSettings(process.env), folder!)
      const missing = json.missing_files > 0 ? ` ${json.missing_files} more files were already missing.` : ''
      return { json, text: `Copied ${json.leads} leads and ${json.files} files.${missing}` }
    })
  }
}
