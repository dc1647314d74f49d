import { useCallback, useEffect } from 'react'
import { create } from 'zustand'
import { onChangedElsewhere } from './tabs'
import { createQueue } from './turns'
import { onUserStorageErased, userStorage } from './user-storage'

export interface Draft<Value> {
  /** False until the stored draft has been read. */
  ready: boolean
  draft: Value | null
  save: (value: Value) => void
  clear: () => void
}

/** A key that is absent has not been read yet; null means that there is no draft. */
const useDrafts = create<Record<string, unknown>>(() => ({}))

onUserStorageErased(() => useDrafts.setState({}, true))

async function load(name: string): Promise<void> {
  const stored = await userStorage.read(name).catch(() => null)
  // What was typed meanwhile is newer.
  useDrafts.setState((drafts) => (name in drafts ? drafts : { [name]: stored }))
}

function keep(name: string, value: unknown): void {
  useDrafts.setState({ [name]: value })
  void store(name, value)
}

function store(name: string, value: unknown): Promise<void> {
  return value === null ? userStorage.remove(name) : userStorage.write(name, value)
}

const inTurn = createQueue()

// Otherwise this tab would go on offering a draft that another has saved, and saving it again would overwrite that.
onChangedElsewhere((storageKey) => {
  const name = Object.keys(useDrafts.getState()).find((each) => storageKey.endsWith(`/${each}`))
  if (name) void inTurn(async () => useDrafts.setState({ [name]: await userStorage.read(name) }))
})

/** Changes part of a draft that has been read. Storage is edited too, not overwritten: another tab may have added to it. */
export function editDraft<Value>(key: string, edit: (draft: Value | null) => Value | null): void {
  const name = `draft/${key}`
  const shown = useDrafts.getState()[name] as Value | null | undefined
  // Its user has signed out since.
  if (shown === undefined) return
  useDrafts.setState({ [name]: edit(shown) })
  void inTurn(async () => store(name, edit(await userStorage.read<Value>(name))))
}

/** Unsaved text (any JSON value) of the present user. It survives a restart and an expired session. */
export function useDraft<Value>(key: string): Draft<Value> {
  const name = `draft/${key}`
  const draft = useDrafts((drafts) => drafts[name]) as Value | null | undefined
  const ready = draft !== undefined
  useEffect(() => {
    if (!ready) void load(name)
  }, [name, ready])
  const save = useCallback((value: Value) => keep(name, value), [name])
  const clear = useCallback(() => keep(name, null), [name])
  return { ready, draft: draft ?? null, save, clear }
}
