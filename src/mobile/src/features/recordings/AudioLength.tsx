import { StyleSheet, View } from 'react-native'
import { Icon, Text } from '@/components'
import { formatClock } from '@/i18n'

/** Marks a row that has audio. */
export function AudioLength({ seconds }: { seconds: number | null }) {
  if (seconds === null) return null
  return (
    <View style={styles.row}>
      <Icon name="audio-lines" size={15} />
      <Text variant="meta" color="inkSoft" tabular>
        {formatClock(seconds)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
})
