import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react'
import { findRanges } from '@/lib/text-ranges'
import { type ChatRow, lastArrival } from './chat-rows'
import { matchDepth } from './match-depth'
import type { ChatTarget } from './use-chat'

/** Within this of the bottom, the reader is at the end. */
const NEAR_END = 48
const PAGING_SCREENS = 2
const VIEW_POSITIONS = { message: 0.4, match: 0.4, new: 0.15 }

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
  /** Called again and again while the reader is near an edge of the loaded rows. */
  onNearEdge: (edges: { start: boolean; end: boolean }) => void
}

interface ReadingPlace {
  atTop: boolean
  atEnd: boolean
  /** More than a screen of the chat is below. */
  farFromEnd: boolean
  listProps: Pick<FlashListProps<ChatRow>, 'onLoad' | 'onScroll' | 'onCommitLayoutEffect'>
  onResize: () => void
}

async function scrollTo(
  list: FlashListRef<ChatRow>,
  rows: ChatRow[],
  { id, as, match }: ChatTarget,
  overtaken: () => boolean,
): Promise<void> {
  const index = rows.findIndex(({ message }) => message.id === id)
  const text = rows[index]?.message.text
  if (text === undefined) return
  // Left unsaid, `animated` is on in a browser, and the scroll would outlast the list's promise.
  const jump = (viewPosition: number, viewOffset?: number): Promise<void> =>
    list.scrollToIndex({ index, viewPosition, viewOffset, animated: false })
  if (as === 'end') return jump(1, list.getWindowSize().height)

  await jump(VIEW_POSITIONS[as])
  if (overtaken()) return
  // Its height is known only now.
  const [rowHeight, screenHeight] = [list.getLayout(index)?.height ?? 0, list.getWindowSize().height]
  if (rowHeight <= screenHeight) return
  const share = (findRanges(text, match?.words ?? '')[match?.index ?? 0]?.start ?? 0) / text.length
  const depth = matchDepth(list.getScrollableNode(), match?.index ?? 0, share * rowHeight)
  await jump(0, Math.max(0, depth - screenHeight / 2))
}

/** Moves the list to its target, follows live messages only from the end, and reports what has been on screen. */
export function useReadingPlace(list: RefObject<FlashListRef<ChatRow> | null>, options: PlaceOptions): ReadingPlace {
  const { rows, target, holdsEnd, watched, live, onSeen, onReaderScroll, onNearEdge } = options
  const [drawn, setDrawn] = useState(false)
  const [screensBelow, setScreensBelow] = useState<'none' | 'one' | 'many'>('none')
  const [atTop, setAtTop] = useState(true)
  const [movesDone, setMovesDone] = useState(0)
  /** Scrolls of our own that are under way. */
  const moving = useRef(0)
  /** Where the view was put, until the reader scrolls away. */
  const held = useRef<ChatTarget>(undefined)
  /** The last message, while the reader is at it. */
  const endSeen = useRef<string>(undefined)
  const lastOffset = useRef(0)
  const begun = useRef<ChatTarget>(undefined)
  const lastId = rows.at(-1)?.message.id

  const moveTo = (to: ChatTarget): void => {
    if (!list.current) return
    held.current = to
    moving.current++
    endSeen.current = to.as === 'end' ? to.id : undefined
    void scrollTo(list.current, rows, to, () => held.current !== to || !list.current).then(() => {
      moving.current--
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
    if (moving.current > 0 || begun.current !== target) return
    const { height } = view.getWindowSize()
    const above = view.getAbsoluteLastScrollOffset() - view.getFirstItemOffset()
    const below = view.getChildContainerDimensions().height - above - height
    onNearEdge({ start: above < PAGING_SCREENS * height, end: below < PAGING_SCREENS * height })
    // A message that arrives can be alone on a page that has yet to load.
    endSeen.current = below <= NEAR_END && (holdsEnd || endSeen.current === lastId) ? lastId : undefined
    setScreensBelow(endSeen.current ? 'none' : below < height && holdsEnd ? 'one' : 'many')
    const { startIndex, endIndex } = view.computeVisibleIndices()
    if (watched) onSeen(lastArrival(rows.slice(Math.max(0, startIndex), endIndex + 1).map(({ message }) => message)))
  }

  const goToTarget = useEffectEvent(moveTo)
  useEffect(() => {
    if (!drawn || !target) return
    begun.current = target
    goToTarget(target)
  }, [drawn, target])

  // The list keeps a reader's place when earlier messages load, except during a move.
  const firstId = rows[0]?.message.id
  useEffect(() => {
    if (moving.current > 0 && held.current) goToTarget(held.current)
  }, [firstId])

  const lookAgain = useEffectEvent(look)
  useEffect(() => lookAgain(), [drawn, movesDone, watched])

  return {
    atTop,
    atEnd: screensBelow === 'none',
    farFromEnd: screensBelow === 'many',
    listProps: {
      onLoad: () => setDrawn(true),
      onCommitLayoutEffect: look,
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        // A browser repeats the last event when scrolling stops, which can be after our own move has ended.
        if (moving.current === 0 && contentOffset.y !== lastOffset.current) {
          held.current = undefined
          onReaderScroll()
        }
        lastOffset.current = contentOffset.y
        look()
      },
    },
    // The key details arriving, or the keyboard opening, must not push the target out of view.
    onResize: () => held.current && moveTo(held.current),
  }
}
