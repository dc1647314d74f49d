import { isOverdue, type Task } from '@leadcrm/contract/tasks'
import Check from 'lucide-react-native/icons/check'
import Circle from 'lucide-react-native/icons/circle'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { IconButton } from '@/components/ui/IconButton'
import { SwipeRow } from '@/components/ui/SwipeRow'
import { Tappable, type TappableProps } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { radius, size, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { RingLine } from './RingLine'
import { completeTask, deleteTask } from './task-actions'

interface TaskRowProps extends Pick<TappableProps, 'href' | 'onPress'> {
  task: Task
  now: number
  /** The line under the title. It turns red when the task is overdue. */
  detail: string
  /** Icon buttons at the end of the row. */
  actions?: ReactNode
  /** More content under the words, with targets of its own. */
  children?: ReactNode
  highlighted?: boolean
}

/** An open task, from edge to edge of its list. On a phone, a swipe right completes it and a swipe left deletes it. */
export function TaskRow({ task, now, detail, actions, children, highlighted, ...press }: TaskRowProps): ReactNode {
  const styles = useStyles()
  const online = useCanSave()
  const overdue = isOverdue(task, now)
  const complete = (): void => void completeTask(task)
  return (
    // Lists reuse their rows, and a swipe must not carry over to another task.
    <SwipeRow
      key={task.id}
      disabled={!online}
      leading={{ label: 'Done', icon: Check, tone: 'success', run: complete }}
      trailing={{ label: 'Delete', icon: Trash, tone: 'danger', run: () => void deleteTask(task) }}
    >
      <View testID="task-row" aria-current={highlighted || undefined} style={[styles.row, highlighted && styles.lit]}>
        <View style={styles.line}>
          <IconButton
            role="checkbox"
            aria-checked={false}
            icon={Circle}
            size={22}
            tone={overdue ? 'danger' : 'secondary'}
            label={`Complete ${task.title}`}
            disabled={!online}
            onPress={complete}
            frameStyle={styles.tick}
          />
          <Tappable {...press} feedback="row" frameStyle={styles.frame} style={styles.words}>
            <Txt weight="medium">{task.title}</Txt>
            <Txt variant="secondary" tone={overdue ? 'danger' : 'secondary'} tabular>
              {detail}
            </Txt>
            <RingLine task={task} now={now} />
          </Tappable>
          {actions}
        </View>
        {children ? <View style={styles.more}>{children}</View> : null}
        <View style={styles.rule} />
      </View>
    </SwipeRow>
  )
}

// The icons' targets are wider than what is drawn, so they reach into the margins.
const OVERHANG = 11

const useStyles = themedStyles((colors, wide) => ({
  row: { paddingHorizontal: wide ? space.lg : space.md, paddingTop: space.xs },
  lit: { backgroundColor: colors.panel, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  line: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -OVERHANG },
  tick: { alignSelf: 'flex-start', marginTop: -space.xs },
  frame: { flex: 1, marginLeft: -space.xs },
  words: { gap: 1, paddingHorizontal: space.xs, paddingVertical: space.sm, borderRadius: radius.control },
  more: { marginTop: -space.sm, marginLeft: size.target - OVERHANG },
  rule: { marginTop: space.xs, borderBottomWidth: 1, borderColor: colors.hairline },
}))
