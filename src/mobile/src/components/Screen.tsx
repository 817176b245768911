import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useFocusEffect } from '@react-navigation/native'
import { type PropsWithChildren, type ReactNode, type Ref, use } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { EDGE, themedStyles } from '@/theme'
import { ignoreSecondTap } from './DoubleTapGuard'
import { useScreenFocus } from './keyboardFocus'
import { ToastOutlet } from './ToastOutlet'
import { useInheritedKeyboard } from './useInheritedKeyboard'

interface Props extends PropsWithChildren {
  header?: ReactNode
  /** Docked under the thumb, and above the keyboard. */
  footer?: ReactNode
  /** Floats at the bottom right, with toasts beside it. */
  floating?: ReactNode
}

/** How much room a list leaves at its end for the mic and a toast. */
export const FLOATING_CLEARANCE = 140

// The header takes focus only to start the Tab key there.
const NO_RING = { outlineWidth: 0, outlineStyle: 'solid' } as const

export function Screen({ header, footer, floating, children }: Props) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined
  const keyboardHeight = useInheritedKeyboard()
  const [top, onFocus] = useScreenFocus(aboveTabBar)
  useFocusEffect(ignoreSecondTap)
  return (
    <KeyboardAvoidingView
      behavior="padding"
      onFocus={onFocus}
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, 12),
          marginBottom: aboveTabBar ? 0 : insets.bottom + keyboardHeight,
        },
      ]}
    >
      <View ref={top} tabIndex={-1} style={NO_RING}>
        {header}
      </View>
      <View style={styles.body}>
        {children}
        <View style={styles.overlay}>
          <ToastOutlet />
          {floating}
        </View>
      </View>
      {footer}
    </KeyboardAvoidingView>
  )
}

export function ScreenScroll({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.scrolled, contentContainerStyle]}
    />
  )
}

/** A screen's main buttons, side by side. */
export function ButtonBar({ children }: PropsWithChildren) {
  return <View style={useStyles().bar}>{children}</View>
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: EDGE,
    right: EDGE,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 12,
    pointerEvents: 'box-none',
  },
  scrolled: { flexGrow: 1, paddingHorizontal: EDGE, paddingBottom: 76 },
  bar: {
    paddingHorizontal: EDGE,
    paddingVertical: 12,
    flexDirection: 'row',
    gap: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}))
