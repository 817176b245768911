import { StyleSheet, View } from 'react-native'
import { radius, tintOf, type Tone, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'

export interface Emblem {
  icon: IconName
  tone: Tone
}

export function Tile({ icon, tone }: Emblem) {
  const { colors } = useTheme()
  return (
    <View style={[styles.tile, { backgroundColor: colors[tintOf(tone)] }]}>
      <Icon name={icon} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
