import type { FocusSession } from '@voice-do-diary/core/model'
import { quadrantOf } from '@voice-do-diary/core/matrix'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Checkbox,
  Icon,
  QUADRANT_EMBLEMS,
  Text,
  Touchable,
  useAttempt,
} from '@/components'
import { useDatabase, useLiveQuery } from '@/db'
import { useEntryActions } from '@/features/entries'
import { radius, themedStyles, useTheme } from '@/theme'
import { linkTask } from './focusChanges'
import { readLinkedTask } from './storedFocus'
import { TaskPicker } from './TaskPicker'

/** Kept from rendering at each tick, along with the picker that it opens. */
export const LinkedTask = memo(function LinkedTask({
  current,
}: {
  current: FocusSession | null
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { largeText } = useTheme()
  const database = useDatabase()
  const attempt = useAttempt()
  const { setDone } = useEntryActions()
  const [picking, setPicking] = useState(false)
  const task = useLiveQuery({
    key: ['focus', 'task', current?.phase, current?.entryId],
    tables: ['entries', 'focusChoice'],
    keepPrevious: true,
    read: () => readLinkedTask(database, current),
  })
  if (task === undefined) return <View style={styles.card} />
  const done = task?.status === 'done'

  return (
    <View style={styles.card}>
      {task && (
        <Checkbox
          round
          size={24}
          tone={done ? 'green' : QUADRANT_EMBLEMS[quadrantOf(task)].tone}
          label={task.title}
          checked={done}
          onChange={(checked) => void setDone(task.id, checked)}
        />
      )}
      <Touchable
        onPress={() => setPicking(true)}
        style={[styles.choice, !task && styles.unlinked]}
      >
        {!task && <Icon name="link" />}
        <View style={styles.words}>
          <Text variant="meta" color="inkSoft">
            {t(`focus.task.${task?.status ?? 'optional'}`)}
          </Text>
          <Text
            weight="medium"
            color={done ? 'inkSoft' : 'ink'}
            numberOfLines={largeText ? 1 : 2}
            style={done && styles.done}
          >
            {task?.title ?? t('focus.task.link')}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} />
      </Touchable>
      {picking && (
        <TaskPicker
          value={task?.id ?? null}
          onChange={(id) => void attempt(() => linkTask(database, id))}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  )
})

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: 64,
    paddingLeft: 4,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
  },
  choice: {
    flex: 1,
    paddingVertical: 12,
    paddingLeft: 4,
    paddingRight: 14,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  unlinked: { paddingLeft: 14 },
  words: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
}))
