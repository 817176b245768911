import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KIND_EMBLEMS, Segment } from '@/components'
import { EDGE } from '@/theme'
import type { JournalKind } from './journalPages'

const KINDS: JournalKind[] = ['diary', 'dream']

export function JournalSegment(props: {
  value: JournalKind
  onChange: (kind: JournalKind) => void
}) {
  const { t } = useTranslation()
  return (
    <View style={styles.frame}>
      <Segment
        {...props}
        label={t('common.tabs.Journal')}
        options={KINDS.map((kind) => ({
          value: kind,
          label: t(`journal.sections.${kind}`),
          icon: KIND_EMBLEMS[kind].icon,
        }))}
      />
    </View>
  )
}

const styles = StyleSheet.create({ frame: { marginHorizontal: EDGE } })
