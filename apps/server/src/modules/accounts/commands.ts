import { text as readText } from 'node:stream/consumers'
import { loginEmailField, newAccount, newMember, newWebsite } from '@leadcrm/contract/accounts'
import { passwordField } from '@leadcrm/contract/session'
import type { Command } from 'commander'
import { isSupportedCountry } from 'libphonenumber-js'
import { type Printout, printsFromData } from '../../cli/command'
import type { Backend, Change, SystemChange } from '../../core/backend'
import { invalid, notFound, validated } from '../../core/problem'
import { hashPassword, issuePasswordLink } from '../sessions/passwords'
import { createAccount, rotateIntakeKey } from './accounts'
import { addLogin, addMembership } from './members'
import { addWebsite } from './websites'

const SHOWN_ONCE = 'The key is shown only now. Give it to the chat service.'
const KEEPS_PASSWORD =
  'This login already existed, and keeps its name and password. "user reset" replaces the password.'
const LINK_TERMS = 'The link works once, for 72 hours.'

// Neither can be changed later, and "UK" has the right shape.
const accountInKnownPlace = newAccount
  .refine(({ country }) => isSupportedCountry(country), 'Use an ISO country code such as US or GB')
  .refine(
    ({ currency }) => Intl.supportedValuesOf('currency').includes(currency),
    'Use an ISO currency code such as USD',
  )

export function addAccountCommands(program: Command): void {
  const account = program.command('account').description('open and manage client accounts')
  printsFromData(
    account
      .command('create')
      .description('open a client account')
      .requiredOption('--name <name>')
      .option('--timezone <zone>', 'such as America/Chicago (default: that of the first device to sign in)')
      .option('--country <code>', 'decides how phones and dates in chats are read', 'US')
      .option('--currency <code>', "for leads' values", 'USD'),
    async (backend, options: object) => {
      const json = await createAccount(backend, validated(accountInKnownPlace, options))
      return { json, text: `Account:    ${json.id}\nIntake key: ${json.intake_key}\n${SHOWN_ONCE}` }
    },
  )
  printsFromData(account.command('list').description("print each account's id and name"), async ({ store }) => {
    const items = await store.system.db.selectFrom('accounts').select(['id', 'name']).orderBy('name').execute()
    return { json: { items }, text: items.map(({ id, name }) => `${id}  ${name}`).join('\n') || 'No accounts yet.' }
  })
  printsFromData(
    account.command('rotate-key').description('replace the intake key').requiredOption('--account <id>'),
    async (backend, options: { account: string }) => {
      const intake_key = await backend.write(options.account, rotateIntakeKey)
      return { json: { intake_key }, text: `Intake key: ${intake_key}\n${SHOWN_ONCE} The old one no longer works.` }
    },
  )

  const website = program.command('website').description("manage an account's websites")
  printsFromData(
    website
      .command('add')
      .description('link a website')
      .requiredOption('--account <id>')
      .requiredOption('--domain <domain>')
      .option('--label <label>', 'its name in the app (default: the domain)'),
    async (backend, options: { account: string }) => {
      const json = await backend.write(options.account, (change) => addWebsite(change, validated(newWebsite, options)))
      return { json, text: `Website: ${json.id} (${json.domain})` }
    },
  )

  const user = program.command('user').description('manage logins')
  printsFromData(
    user
      .command('add')
      .description('add a login, or attach one that has no account')
      .requiredOption('--email <email>')
      .requiredOption('--name <name>')
      .option('--account <id>', 'without it, the login has no membership')
      .option('--role <role>', 'owner or member', 'member')
      .option('--password-stdin', 'read the password from standard input instead of printing an invite link'),
    addUser,
  )
  printsFromData(
    user.command('reset').description('print a link to set a new password').requiredOption('--email <email>'),
    async (backend, options: { email: string }) => {
      const login = await findLogin(backend, validated(loginEmailField, options.email))
      if (!login) throw notFound('Login')
      const invite_url = await backend.writeSystem(login.id, (change) => issuePasswordLink(change, login.id))
      return { json: { invite_url }, text: `${invite_url}\n${LINK_TERMS}` }
    },
  )
}

async function addUser(backend: Backend, options: { account?: string; passwordStdin?: true }): Promise<Printout> {
  const { email, name, role } = validated(newMember, options)
  const typed = options.passwordStdin && (await readText(process.stdin)).replace(/\r?\n$/, '')
  const password_hash = typed === undefined ? null : await hashPassword(validated(passwordField, typed))
  const existing = options.account ? await findLogin(backend, email) : undefined
  if (existing && password_hash) {
    throw invalid({ email: 'This email already has a login. Attach it without --password-stdin, or use "user reset".' })
  }

  async function ensureLogin(change: Change | SystemChange): Promise<{ id: string; invite_url?: string }> {
    const id = existing?.id ?? (await addLogin(change, { email, name, password_hash }))
    return password_hash || existing?.password_hash ? { id } : { id, invite_url: await issuePasswordLink(change, id) }
  }
  const json = options.account
    ? await backend.write(options.account, async (change) => {
        const login = await ensureLogin(change)
        await addMembership(change, login.id, role)
        return login
      })
    : await backend.writeSystem(email, ensureLogin)
  const invite = json.invite_url ? `\nInvite: ${json.invite_url}\n${LINK_TERMS}` : ''
  return { json, text: `User: ${json.id}${existing?.password_hash ? `\n${KEEPS_PASSWORD}` : invite}` }
}

function findLogin(backend: Backend, email: string): Promise<{ id: string; password_hash: string | null } | undefined> {
  return backend.store.system.db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst()
}
