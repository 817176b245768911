import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { lightColors } from '@/theme'

/** Two sound bars running into a tick. */
export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 84 84">
        <Rect width={84} height={84} rx={20} fill={lightColors.brand} />
        <Path
          d="M17 38v8M28 28v28M39 45l9 12 19-29"
          fill="none"
          stroke={lightColors.onBrand}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
