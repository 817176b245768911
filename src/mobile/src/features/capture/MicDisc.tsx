import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from '@/components'
import { radius, type Tone, useTheme } from '@/theme'

export const SMALL_MIC = 60
export const LARGE_MIC = 112

interface Props {
  size: number
  tone?: Tone
  icon?: IconName
}

export function MicDisc({ size, tone = 'brand', icon = 'mic' }: Props) {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[tone] },
      ]}
    >
      <Icon name={icon} size={Math.round(10 + size * 0.3)} color="onBrand" />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
