import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react'
import { findRanges } from '@/lib/text-ranges'
import { type ChatRow, lastArrival } from './chat-rows'
import type { ChatTarget } from './use-chat'

/** Within this of the bottom, the reader is at the end. */
const NEAR_END = 48
const VIEW_POSITIONS = { message: 0.4, match: 0.4, new: 0.15, end: 0 }

interface PlaceOptions {
  rows: ChatRow[]
  target: ChatTarget | undefined
  /** The last row is the chat's last message. */
  holdsEnd: boolean
  /** Someone is looking, so what is on screen counts as seen. */
  watched: boolean
  /** Messages that are added now arrive live. */
  live: boolean
  onSeen: (arrival: number) => void
  onReaderScroll: () => void
}

interface ReadingPlace {
  /** The list has been drawn, and has reached its first target. */
  settled: boolean
  atTop: boolean
  atEnd: boolean
  /** More than a screen of the chat is below. */
  farFromEnd: boolean
  listProps: { onLoad: () => void; onScroll: () => void; onCommitLayoutEffect: () => void }
  onResize: () => void
}

async function scrollTo(list: FlashListRef<ChatRow>, rows: ChatRow[], { id, as, words }: ChatTarget): Promise<void> {
  const index = rows.findIndex(({ message }) => message.id === id)
  const text = rows[index]?.message.text
  if (text === undefined) return
  if (as === 'end') return list.scrollToIndex({ index, viewPosition: 1, viewOffset: list.getWindowSize().height })

  await list.scrollToIndex({ index, viewPosition: VIEW_POSITIONS[as] })
  // Its height is known only now. In a row taller than the screen, this position shows that share of the way down it.
  if ((list.getLayout(index)?.height ?? 0) <= list.getWindowSize().height) return
  await list.scrollToIndex({ index, viewPosition: (findRanges(text, words ?? '')[0]?.start ?? 0) / text.length })
}

/** Moves the list to its target, follows live messages only from the end, and reports what has been on screen. */
export function useReadingPlace(list: RefObject<FlashListRef<ChatRow> | null>, options: PlaceOptions): ReadingPlace {
  const { rows, target, holdsEnd, watched, live, onSeen, onReaderScroll } = options
  const [drawn, setDrawn] = useState(false)
  const [settled, setSettled] = useState(false)
  const [screensBelow, setScreensBelow] = useState<'none' | 'one' | 'many'>('none')
  const [atTop, setAtTop] = useState(true)
  const [movesDone, setMovesDone] = useState(0)
  /** Scrolls of our own that are under way. */
  const moving = useRef(0)
  /** Where the view was put, until the reader scrolls away. */
  const held = useRef<ChatTarget>(undefined)
  /** The last message, while the reader is at it. */
  const endSeen = useRef<string>(undefined)
  const lastId = rows.at(-1)?.message.id

  const moveTo = (to: ChatTarget): void => {
    if (!list.current) return
    held.current = to
    moving.current++
    endSeen.current = to.as === 'end' ? to.id : undefined
    void scrollTo(list.current, rows, to).then(() => {
      moving.current--
      setSettled(true)
      setMovesDone((count) => count + 1)
    })
  }

  const look = (): void => {
    const view = list.current
    if (!view || !drawn || lastId === undefined) return
    if (endSeen.current !== undefined && endSeen.current !== lastId && watched && live) {
      return moveTo({ id: lastId, as: 'end' })
    }
    setAtTop(view.getAbsoluteLastScrollOffset() < 1)
    if (moving.current > 0) return
    const { height } = view.getWindowSize()
    const bottom = view.getAbsoluteLastScrollOffset() + height - view.getFirstItemOffset()
    const below = view.getChildContainerDimensions().height - bottom
    // A message that arrives can be alone on a page that has yet to load.
    endSeen.current = below <= NEAR_END && (holdsEnd || endSeen.current === lastId) ? lastId : undefined
    setScreensBelow(endSeen.current ? 'none' : below < height && holdsEnd ? 'one' : 'many')
    const { startIndex, endIndex } = view.computeVisibleIndices()
    if (watched) onSeen(lastArrival(rows.slice(Math.max(0, startIndex), endIndex + 1).map(({ message }) => message)))
  }

  const goToTarget = useEffectEvent(moveTo)
  useEffect(() => {
    if (drawn && target) goToTarget(target)
  }, [drawn, target])

  const lookAgain = useEffectEvent(look)
  useEffect(() => lookAgain(), [drawn, movesDone, watched])

  return {
    settled: drawn && (settled || !target),
    atTop,
    atEnd: screensBelow === 'none',
    farFromEnd: screensBelow === 'many',
    listProps: {
      onLoad: () => setDrawn(true),
      onCommitLayoutEffect: look,
      onScroll: () => {
        if (moving.current === 0) {
          held.current = undefined
          onReaderScroll()
        }
        look()
      },
    },
    // The key details arriving, or the keyboard opening, must not push the target out of view.
    onResize: () => held.current && moveTo(held.current),
  }
}
