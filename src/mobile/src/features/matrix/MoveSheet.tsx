import { isNewTask, quadrantOf } from '@voice-do-diary/core/matrix'
import type { Entry } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components'
import { useTaskActions } from '@/features/tasks'
import { QuadrantPicker } from './QuadrantPicker'

interface Props {
  task: Entry
  onClose: () => void
}

/** What dragging does, for a screen reader, a keyboard or one hand. */
export function MoveSheet({ task, onClose }: Props) {
  const { t } = useTranslation()
  const { move } = useTaskActions()
  const quadrant = quadrantOf(task)
  const isNew = isNewTask(task)
  const note = t(isNew ? 'matrix.keepHere' : 'matrix.hereNow')
  return (
    <Sheet title={t('matrix.moveTo')} message={task.title} onClose={onClose}>
      <QuadrantPicker
        current={{ quadrant, note }}
        onPick={(to) => {
          onClose()
          if (to !== quadrant || isNew) void move(task, to)
        }}
      />
    </Sheet>
  )
}
