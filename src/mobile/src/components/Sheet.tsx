import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useLayoutEffect,
} from 'react'
import { useTranslation } from 'react-i18next'
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useReducedMotion } from 'react-native-reanimated'
import { EDGE, radius, themedStyles } from '@/theme'
import { DoubleTapGuard, ignoreSecondTap } from './DoubleTapGuard'
import { IconButton } from './IconButton'
import { useReturnFocus } from './keyboardFocus'
import { Text } from './Text'

export interface SheetProps extends PropsWithChildren {
  title: string
  message?: string
  /** Stays in sight while the rest scrolls. */
  footer?: ReactNode
  scrollRef?: Ref<ScrollView>
  /** Also called for Android's Back, Escape and a tap outside. */
  onClose: () => void
}

/** Open while it is rendered. */
export function Sheet({
  title,
  message,
  footer,
  scrollRef,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const still = useReducedMotion()
  const insets = useSafeAreaInsets()
  useReturnFocus()
  // A keyboard left open by the screen behind would cover the sheet.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss()
  }, [])
  // A new title is a new question, with other buttons.
  useLayoutEffect(() => {
    ignoreSecondTap()
    return ignoreSecondTap
  }, [title])
  return (
    <Modal
      animationType={still ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <DoubleTapGuard>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.frame, { paddingTop: insets.top + EDGE }]}
          >
            <View
              onAccessibilityEscape={onClose}
              style={[styles.sheet, { paddingBottom: insets.bottom }]}
            >
              <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                bounces={false}
                contentContainerStyle={styles.content}
              >
                <View style={styles.heading}>
                  <Text role="heading" variant="heading" style={styles.title}>
                    {title}
                  </Text>
                  {!!message && <Text color="inkSoft">{message}</Text>}
                </View>
                {children}
                <IconButton
                  icon="x"
                  label={t('common.close')}
                  onPress={onClose}
                  style={styles.close}
                />
              </ScrollView>
              {footer}
            </View>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          </KeyboardAvoidingView>
        </DoubleTapGuard>
      </View>
    </Modal>
  )
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  content: { padding: EDGE, paddingTop: 20, gap: 10 },
  heading: { gap: 6, marginBottom: 6 },
  title: { marginRight: 36 },
  close: { position: 'absolute', top: 12, right: 6 },
}))
