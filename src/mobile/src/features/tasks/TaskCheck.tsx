import { useRecyclingState } from '@shopify/flash-list'
import type { Entry } from '@voice-do-diary/core/model'
import type { ComponentProps } from 'react'
import { Checkbox } from '@/components'
import { MOTION_MS } from '@/theme'
import { unlessDragged } from './tapGuard'

interface Props extends Pick<
  ComponentProps<typeof Checkbox>,
  'tone' | 'size' | 'style'
> {
  task: Entry
  onToggle: (task: Entry) => Promise<boolean>
}

/** Shows the tick for a moment before the task leaves, so a double tap ticks only one. */
export function TaskCheck({ task, onToggle, ...look }: Props) {
  const [leaving, setLeaving] = useRecyclingState(false, [task.id, task.status])

  function toggle() {
    if (leaving) return
    setLeaving(true, true)
    setTimeout(async () => {
      if (!(await onToggle(task))) setLeaving(false, true)
    }, MOTION_MS)
  }

  return (
    <Checkbox
      {...look}
      round
      label={task.title}
      checked={(task.status === 'done') !== leaving}
      onChange={() => unlessDragged(toggle)}
    />
  )
}
