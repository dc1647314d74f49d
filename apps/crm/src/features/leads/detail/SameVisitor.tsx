import type { Lead } from '@leadcrm/contract/leads'
import { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { leadHref } from '@/components/common/lead-links'
import { MoreRows } from '@/components/common/MoreRows'
import { StatusBadge } from '@/components/common/StatusBadge'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { InfoSection } from './InfoParts'
import { useRelatedLeads, useWebsiteLabels } from '../lead-queries'
import { rowsOf } from '@/lib/paging'
import { formatDay } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { radius, space } from '@/theme/tokens'

export function SameVisitor({ lead }: { lead: Lead }): ReactNode {
  const now = useNow()
  const websites = useWebsiteLabels()
  const query = useRelatedLeads(lead.id)
  const others = rowsOf(query.data)
  if (others.length === 0) return null

  return (
    <InfoSection title="Same visitor">
      <View>
        {others.map(({ id, name, website_id, created_at, status, details }) => (
          <Tappable
            key={id}
            testID="same-visitor"
            href={leadHref(id)}
            feedback="row"
            frameStyle={styles.frame}
            style={styles.row}
          >
            <View style={styles.words}>
              <Txt numberOfLines={1}>
                {websites.get(website_id)} · {formatDay(created_at, now)}
              </Txt>
              {(name !== lead.name || details !== null) && (
                <Txt variant="caption" tone="secondary" numberOfLines={1}>
                  {[name !== lead.name && name, details].filter(Boolean).join(' · ')}
                </Txt>
              )}
            </View>
            <StatusBadge status={status} />
          </Tappable>
        ))}
        <MoreRows query={query} />
      </View>
    </InfoSection>
  )
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm, borderRadius: radius.control },
  words: { flex: 1 },
})
