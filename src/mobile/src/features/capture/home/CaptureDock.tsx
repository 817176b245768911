import { KIND_CHOICES, type KindChoice } from '@voice-do-diary/core/model'
import { type PropsWithChildren, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Segment, Text } from '@/components'
import { usePreferences } from '@/features/preferences'
import { radius, shadow, themedStyles, useTheme } from '@/theme'
import { MicButton, TypeButton } from '../MicButton'
import { LARGE_MIC } from '../MicDisc'

const SHORT_SCREEN = 700

/** The type chip and the large mic. Its children go under the hint. */
export function CaptureDock({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { largeText } = useTheme()
  const compact = useWindowDimensions().height < SHORT_SCREEN || largeText
  const { defaultKind } = usePreferences()
  // A new default in Settings replaces a choice made under the old one.
  const [choice, setChoice] = useState<{ as: KindChoice; under: KindChoice }>()
  const target = { as: choice?.under === defaultKind ? choice.as : defaultKind }

  return (
    <View style={[styles.dock, compact && styles.compact]}>
      <Segment
        label={t('capture.recordAs')}
        options={KIND_CHOICES.map((value) => ({
          value,
          label: t(`common.kinds.${value}`),
        }))}
        value={target.as}
        onChange={(as) => setChoice({ as, under: defaultKind })}
      />
      <View style={styles.controls}>
        <View style={styles.side} />
        <View style={[styles.halo, compact && styles.compact]}>
          <MicButton target={target} size={compact ? 72 : LARGE_MIC} />
        </View>
        <View style={styles.side}>
          <TypeButton target={target} style={styles.type} />
        </View>
      </View>
      <View>
        <Text
          variant={largeText ? 'tab' : 'chip'}
          weight="regular"
          color="inkSoft"
          centered
        >
          {t('capture.holdHint')}
        </Text>
        {children}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  dock: {
    margin: 12,
    marginTop: 0,
    padding: 12,
    gap: 12,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    backgroundColor: colors.canvas,
    boxShadow: shadow.floating,
  },
  compact: { padding: 8, gap: 6 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  halo: {
    padding: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
  type: { width: 48, height: 48 },
}))
