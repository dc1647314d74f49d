import type { Report } from '@leadcrm/contract/reports'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Txt } from '@/components/ui/Txt'
import { radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { DailyChart } from './DailyChart'
import { StatusBars } from './StatusBars'

function percent(value: number | null): string {
  if (value === null) return '–'
  return `${value.toLocaleString(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 })}%`
}

/** `outdated` figures are the last choice's, standing in while this one's load. */
export function ReportsBody({ report, outdated }: { report: Report; outdated: boolean }): ReactNode {
  const styles = useStyles()
  const [created, closed] = [report.new_leads.toLocaleString(), report.closed.toLocaleString()]
  return (
    <ScrollView tabIndex={0} aria-busy={outdated} contentContainerStyle={styles.column}>
      <View style={styles.tiles}>
        <Tile label="New leads" figure={created} />
        <Tile label="Chat leads" figure={report.chat_leads.toLocaleString()} />
        <Tile label="Manual leads" figure={report.manual_leads.toLocaleString()} />
        <Tile label="Qualified" figure={report.qualified.toLocaleString()} />
        <Tile label="Closed" figure={closed} />
        <Tile label="Conversion" figure={percent(report.conversion)} note={`${closed} of ${created}`} />
      </View>
      <View style={styles.charts}>
        <View style={styles.daily}>
          <ChartTitle>New leads per day</ChartTitle>
          <DailyChart days={report.per_day} />
        </View>
        <View style={styles.statuses}>
          <ChartTitle>By status</ChartTitle>
          <StatusBars counts={report.by_status} />
        </View>
      </View>
      <Txt variant="caption" tone="secondary">
        Days are in {report.timezone.replaceAll('_', ' ')} time, today included. A status counts the leads that reached
        it in this period and still have it. Conversion is closed over new leads.
      </Txt>
    </ScrollView>
  )
}

function Tile({ label, figure, note }: { label: string; figure: string; note?: string }): ReactNode {
  const styles = useStyles()
  return (
    <View role="group" accessible aria-label={`${label}: ${figure}${note ? `, ${note}` : ''}`} style={styles.tile}>
      <Txt variant="secondary" tone="secondary">
        {label}
      </Txt>
      <Txt variant="title" tabular>
        {figure}
      </Txt>
      {note && (
        <Txt variant="caption" tone="secondary" tabular>
          {note}
        </Txt>
      )}
    </View>
  )
}

function ChartTitle({ children }: { children: string }): ReactNode {
  return (
    <Txt role="heading" aria-level={2} variant="secondary" weight="medium" tone="secondary">
      {children}
    </Txt>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  column: {
    maxWidth: 1400,
    gap: wide ? space.xl : space.lg,
    paddingHorizontal: wide ? space.lg : space.md,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: wide ? '15%' : '30%',
    // A small phone gets two to a line, so that no label wraps.
    minWidth: 104,
    gap: 2,
    padding: 12,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  charts: wide ? { flexDirection: 'row', gap: space.xl } : { gap: space.lg },
  daily: { flex: wide ? 2 : undefined, gap: 12 },
  statuses: { flex: wide ? 1 : undefined, gap: 12 },
}))
