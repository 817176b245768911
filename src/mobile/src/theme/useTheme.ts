import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { type Colors, darkColors, lightColors } from './colors'

export interface Theme {
  dark: boolean
  colors: Colors
  /** The system's text size. `Text` applies it, and layouts may follow it. */
  textScale: number
  /** From here on, things that sit side by side should stack. */
  largeText: boolean
}

export function createTheme(dark: boolean, textScale: number): Theme {
  const colors = dark ? darkColors : lightColors
  return { dark, colors, textScale, largeText: textScale >= 1.3 }
}

export const ThemeContext = createContext(createTheme(false, 1))

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Builds a style sheet for each palette once, and gives the hook that picks. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T
): () => T {
  const light = StyleSheet.create(build(lightColors))
  const dark = StyleSheet.create(build(darkColors))
  return function useStyles() {
    return useTheme().dark ? dark : light
  }
}
