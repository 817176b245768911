import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'
import { type ColorName, useTheme } from '@/theme'

export const BAR_PITCH = 6
const BAR_WIDTH = 3

interface Props {
  /** One for each bar, from 0 to 100. */
  levels: number[]
  height: number
  color: ColorName
  /** How many bars are coloured; the rest are faint. */
  lit?: number
}

export const Waveform = memo(function Waveform({
  levels,
  height,
  color,
  lit = levels.length,
}: Props) {
  const { colors } = useTheme()
  const bars = levels.map((level, index) => {
    // Squared, since levels are in decibels and would otherwise all look tall.
    const length = Math.max(0.1, (level / 100) ** 2 * (height - BAR_WIDTH))
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`
  })
  const stroke = (drawn: string[], name: ColorName) =>
    drawn.length > 0 && (
      <Path
        d={drawn.join('')}
        stroke={colors[name]}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    )
  return (
    <Svg width={levels.length * BAR_PITCH} height={height}>
      {stroke(bars.slice(0, lit), color)}
      {stroke(bars.slice(lit), 'faint')}
    </Svg>
  )
})
