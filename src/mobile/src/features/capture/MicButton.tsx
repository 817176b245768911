import { useTranslation } from 'react-i18next'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { IconButton } from '@/components'
import type { CaptureTarget } from '@/navigation'
import { radius, shadow, themedStyles } from '@/theme'
import { CaptureArea } from './CaptureArea'
import { useCapture } from './context'
import { MicDisc, SMALL_MIC } from './MicDisc'

interface Props {
  target: CaptureTarget
  style?: StyleProp<ViewStyle>
}

export function MicButton({
  target,
  style,
  size = SMALL_MIC,
}: Props & { size?: number }) {
  const { t } = useTranslation()
  return (
    <CaptureArea
      target={target}
      label={t('capture.record')}
      hint={t('capture.holdHint')}
      style={[useStyles().mic, style]}
    >
      <MicDisc size={size} />
    </CaptureArea>
  )
}

export function TypeButton({ target, style }: Props) {
  const { t } = useTranslation()
  const { type } = useCapture()
  return (
    <IconButton
      icon="keyboard"
      label={t('capture.type')}
      onPress={() => type(target)}
      style={[useStyles().type, style]}
    />
  )
}

/** For `Screen`'s floating corner: the mic, with typing above it. */
export function FloatingCapture({ target }: Pick<Props, 'target'>) {
  const styles = useStyles()
  return (
    <View style={styles.stack}>
      <TypeButton target={target} style={styles.floatingType} />
      <MicButton target={target} style={styles.floatingMic} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  mic: { borderRadius: radius.pill },
  type: { backgroundColor: colors.panel },
  stack: { alignItems: 'center', gap: 10, pointerEvents: 'box-none' },
  floatingType: {
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: shadow.floating,
  },
  floatingMic: { boxShadow: shadow.lifted },
}))
