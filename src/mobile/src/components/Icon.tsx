import { Lucide } from '@react-native-vector-icons/lucide/static'
import type { ComponentProps } from 'react'
import { type ColorName, useTheme } from '@/theme'

export type IconName = ComponentProps<typeof Lucide>['name']

interface Props {
  name: IconName
  size?: number
  color?: ColorName
}

/** Always decorative: the control around it carries the name. */
export function Icon({ name, size = 20, color = 'inkSoft' }: Props) {
  const { colors } = useTheme()
  return <Lucide aria-hidden name={name} size={size} color={colors[color]} />
}
