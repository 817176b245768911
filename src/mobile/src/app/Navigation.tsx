import {
  type LinkingOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native'
import { type PropsWithChildren, useMemo } from 'react'
import { Platform } from 'react-native'
import type { Routes } from '@/navigation'
import { useServices } from '@/ports'
import { fonts, useTheme } from '@/theme'

// Any web page can fire a link, so it opens Capture and never starts recording.
const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS !== 'web',
  prefixes: ['voicedodiary://'],
  config: { screens: { Tabs: { screens: { Capture: 'capture' } } } },
}

const face = (fontFamily: string) =>
  ({ fontFamily, fontWeight: 'normal' }) as const

export function Navigation({ children }: PropsWithChildren) {
  const { hideSplash } = useServices()
  const { dark, colors } = useTheme()
  const theme = useMemo<Theme>(
    () => ({
      dark,
      colors: {
        primary: colors.brand,
        background: colors.canvas,
        card: colors.canvas,
        text: colors.ink,
        border: colors.line,
        notification: colors.red,
      },
      fonts: {
        regular: face(fonts.regular),
        medium: face(fonts.medium),
        bold: face(fonts.semibold),
        heavy: face(fonts.bold),
      },
    }),
    [dark, colors]
  )
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
    >
      {children}
    </NavigationContainer>
  )
}
