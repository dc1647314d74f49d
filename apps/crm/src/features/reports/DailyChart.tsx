import type { Report } from '@leadcrm/contract/reports'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg'
import { formatDate } from '@/lib/time'
import { useColors, useTypeScale, useWide } from '@/theme/use-theme'
import { countTicks, labelledDays } from './axes'

const MARGIN = { top: 10, right: 22, bottom: 28 }
const DIGIT_WIDTH = 8
const DAY_LABEL_WIDTH = 64
/** Closer than this, dots would run together. */
const DOT_SPACING = 8

export function DailyChart({ days }: { days: Report['per_day'] }): ReactNode {
  const colors = useColors()
  const { fontSize, fontFamily } = useTypeScale().caption
  const height = useWide() ? 280 : 200
  const [width, setWidth] = useState(0)

  const ticks = countTicks(Math.max(...days.map((day) => day.count)))
  const top = ticks.at(-1)!
  const axis = DIGIT_WIDTH * top.toLocaleString().length
  const [left, right, floor] = [axis + 14, width - MARGIN.right, height - MARGIN.bottom]
  const spacing = (right - left) / (days.length - 1)
  const x = (index: number): number => left + index * spacing
  const y = (count: number): number => floor - (count / top) * (floor - MARGIN.top)
  const label = { fontSize, fontFamily, fill: colors.secondary }
  // The account's dates, read at local noon so that no zone moves them. The year is left out.
  const names = days.map(({ date }) => formatDate(`${date}T12:00`, Date.parse(`${date}T12:00`)))
  const spoken = days.flatMap(({ count }, index) => (count > 0 ? [`${names[index]}: ${count}`] : []))

  return (
    <View
      role="img"
      accessible
      aria-label={`New leads per day, ${names[0]} to ${names.at(-1)}. ${spoken.join(', ') || 'None'}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {ticks.map((count) => (
            <G key={count}>
              <Line x1={left} x2={right} y1={y(count)} y2={y(count)} stroke={colors.hairline} />
              <SvgText {...label} x={axis} y={y(count) + 4} textAnchor="end">
                {count.toLocaleString()}
              </SvgText>
            </G>
          ))}
          {labelledDays(days.length, Math.floor(width / DAY_LABEL_WIDTH)).map((index) => (
            <G key={index}>
              <Line x1={x(index)} x2={x(index)} y1={floor} y2={floor + 6} stroke={colors.edge} />
              <SvgText {...label} x={x(index)} y={height - 6} textAnchor="middle">
                {names[index]}
              </SvgText>
            </G>
          ))}
          <Polyline
            points={days.map(({ count }, index) => `${x(index)},${y(count)}`).join(' ')}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {spacing >= DOT_SPACING &&
            days.map(({ date, count }, index) => (
              <Circle key={date} cx={x(index)} cy={y(count)} r={2.25} fill={colors.text} />
            ))}
        </Svg>
      )}
    </View>
  )
}
