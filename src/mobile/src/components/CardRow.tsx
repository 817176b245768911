import type { ReactNode } from 'react'
import { View } from 'react-native'
import { radius, themedStyles, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string
  icon?: IconName
  leading?: ReactNode
  value?: string
  tone?: Tone
  /** A chevron unless given; null for nothing. */
  trailing?: ReactNode
}

export function CardRow({
  label,
  icon,
  leading,
  value,
  tone,
  trailing = <Icon name="chevron-right" size={18} />,
  ...props
}: Props) {
  const styles = useStyles()
  return (
    <Touchable {...props} style={styles.row}>
      {icon ? <Icon name={icon} color={tone} /> : leading}
      <View style={styles.words}>
        <Text
          weight={tone === 'brand' ? 'semibold' : undefined}
          color={tone}
          style={styles.shrinking}
        >
          {label}
        </Text>
        {!!value && (
          <Text color="inkSoft" style={styles.shrinking}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  )
}

interface SwitchProps {
  label: string
  icon: IconName
  on: boolean
  onChange: (on: boolean) => void
}

/** The whole row is the switch, so the target is never a small one. */
export function SwitchRow({ on, onChange, ...props }: SwitchProps) {
  const styles = useStyles()
  return (
    <CardRow
      {...props}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.knob, on && styles.knobOn]} />
        </View>
      }
    />
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 48,
    paddingVertical: 8,
    // Room for the focus ring.
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinking: { flexShrink: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.faint,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.onToast,
  },
  knobOn: { backgroundColor: colors.onBrand },
}))
