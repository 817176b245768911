import { useTranslation } from 'react-i18next'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'
import { IconButton } from '@/components'
import type { ItemDrag } from './useItemDrag'

const STEPS: Record<string, number> = {
  up: -1,
  ArrowUp: -1,
  down: 1,
  ArrowDown: 1,
}

interface Props {
  id: string
  name: string
  drag: ItemDrag
  onStep: (step: number) => void
  onPress: () => void
}

/** Drags its item. Arrow keys and screen-reader actions move it a step. */
export function ItemGrip({ id, name, drag, onStep, onPress }: Props) {
  const { t } = useTranslation()
  const { pointer, lift, release } = drag
  const gesture = usePanGesture({
    minDistance: 3,
    onBegin({ absoluteY }) {
      'worklet'
      pointer.set({ travel: 0, y: absoluteY })
    },
    onActivate() {
      'worklet'
      scheduleOnRN(lift, id)
    },
    onUpdate({ absoluteY }) {
      'worklet'
      const { travel, y } = pointer.get()
      pointer.set({ travel: travel + absoluteY - y, y: absoluteY })
    },
    onDeactivate({ canceled }) {
      'worklet'
      scheduleOnRN(release, canceled)
    },
  })
  const keyboard = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const step = STEPS[event.key]
      if (!step) return
      event.preventDefault()
      onStep(step)
    },
  }

  return (
    <GestureDetector gesture={gesture}>
      <IconButton
        icon="grip-vertical"
        size={18}
        label={t('entries.moveItem', { item: name })}
        accessibilityActions={[
          { name: 'up', label: t('entries.moves.up') },
          { name: 'down', label: t('entries.moves.down') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = STEPS[nativeEvent.actionName]
          if (step) onStep(step)
        }}
        {...keyboard}
        // A mouse that lets go of a drag also clicks.
        onPress={() => drag.isOn() || onPress()}
      />
    </GestureDetector>
  )
}
