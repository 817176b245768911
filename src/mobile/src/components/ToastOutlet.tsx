import { useIsFocused } from '@react-navigation/native'
import { View } from 'react-native'
import { radius, shadow, themedStyles, TOUCH } from '@/theme'
import { Text } from './Text'
import { hideToast, useToast } from './toastStore'
import { Touchable } from './Touchable'

export function ToastOutlet() {
  const styles = useStyles()
  const focused = useIsFocused()
  const toast = useToast((state) => (focused ? state.toast : null))
  const action = toast?.action
  return (
    <View role={focused ? 'status' : undefined} style={styles.outlet}>
      {toast && (
        <View style={styles.toast}>
          <Text
            variant="secondary"
            weight="medium"
            color="onToast"
            style={styles.message}
          >
            {toast.message}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast()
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
  message: { flex: 1, padding: 10 },
  action: { minHeight: TOUCH, paddingHorizontal: 10, justifyContent: 'center' },
}))
