import { useIsFocused } from '@react-navigation/native'
import { Pressable, View } from 'react-native'
import { radius, shadow, themedStyles, TOUCH } from '@/theme'
import { ignoreSecondTap } from './DoubleTapGuard'
import { Text } from './Text'
import { hideToast, useToast } from './toastStore'
import { Touchable } from './Touchable'

function dismiss() {
  hideToast()
  ignoreSecondTap()
}

/** A tap on the message puts it away, in case it covers something. */
export function ToastOutlet() {
  const styles = useStyles()
  const focused = useIsFocused()
  const toast = useToast((state) => (focused ? state.toast : null))
  const action = toast?.action
  return (
    <View role={focused ? 'status' : undefined} style={styles.outlet}>
      {toast && (
        <View style={styles.toast}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={dismiss}
            style={styles.message}
          >
            <Text variant="secondary" weight="medium" color="onToast">
              {toast.message}
            </Text>
          </Pressable>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                dismiss()
                action.onPress()
              }}
            >
              <Text variant="secondary" weight="semibold" color="toastAction">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  outlet: { flex: 1, pointerEvents: 'box-none' },
  toast: {
    minHeight: 50,
    marginBottom: 5,
    paddingHorizontal: 6,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.toast,
    boxShadow: shadow.floating,
  },
  message: {
    flex: 1,
    alignSelf: 'stretch',
    padding: 10,
    justifyContent: 'center',
  },
  action: { minHeight: TOUCH, paddingHorizontal: 10, justifyContent: 'center' },
}))
