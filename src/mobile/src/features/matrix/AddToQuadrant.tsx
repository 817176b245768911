import type { Quadrant } from '@voice-do-diary/core/matrix'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon, QUADRANT_EMBLEMS } from '@/components'
import { CaptureArea } from '@/features/capture'
import { type Scope, taskTarget } from '@/features/tasks'
import { radius, TOUCH } from '@/theme'

/** One quadrant of one project, or of all of them. */
export interface Place {
  scope: Scope
  quadrant: Quadrant
}

/** Tap to type, hold to speak. */
export function AddToQuadrant({ scope, quadrant }: Place) {
  const { t } = useTranslation()
  return (
    <CaptureArea
      tapTypes
      target={taskTarget(scope, quadrant)}
      label={t('matrix.addTo', { quadrant: t(`common.quadrants.${quadrant}`) })}
      style={styles.plus}
    >
      <Icon name="plus" size={22} color={QUADRANT_EMBLEMS[quadrant].tone} />
    </CaptureArea>
  )
}

const styles = StyleSheet.create({
  plus: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
