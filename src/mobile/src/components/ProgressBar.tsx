import { View } from 'react-native'
import { radius, themedStyles } from '@/theme'

export function ProgressBar({
  label,
  fraction,
}: {
  label: string
  fraction: number
}) {
  const styles = useStyles()
  const percent = Math.round(Math.min(1, fraction) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.brand },
}))
