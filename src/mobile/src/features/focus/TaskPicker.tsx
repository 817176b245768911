import { quadrantOf } from '@voice-do-diary/core/matrix'
import { searchTerms } from '@voice-do-diary/core/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Icon,
  ListRow,
  QUADRANT_EMBLEMS,
  Sheet,
  LiveText,
  Tile,
  useNow,
} from '@/components'
import { useLiveQuery } from '@/db'
import { projectOf, useProjects } from '@/features/projects'
import { SearchField } from '@/features/search'
import { useFormat } from '@/i18n'
import { EDGE } from '@/theme'
import { CHOICE_TABLES, readTaskChoices } from './taskChoices'

const LISTED = 20

interface Props {
  value: string | null
  onChange: (taskId: string | null) => void
  onClose: () => void
}

/** Lists the most pressing open tasks. Search reaches all the others. */
export function TaskPicker({ value, onChange, onClose }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const projects = useProjects()
  const [query, setQuery] = useState('')
  // The list never shrinks, so that the field stays put while it is typed in.
  const [listHeight, setListHeight] = useState(0)
  const terms = searchTerms(query)
  const tasks = useLiveQuery({
    key: ['focus', 'choices', terms],
    tables: CHOICE_TABLES,
    keepPrevious: true,
    read: (database) => readTaskChoices(database, terms, LISTED + 1),
  })
  if (!tasks) return null

  function pick(taskId: string | null) {
    onChange(taskId)
    onClose()
  }

  const more =
    tasks.length > LISTED ? t('focus.picker.more', { listed: LISTED }) : ''
  return (
    <Sheet title={t('focus.task.link')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label={t('focus.picker.search')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <View
        style={{ minHeight: listHeight }}
        onLayout={({ nativeEvent }) =>
          setListHeight(Math.floor(nativeEvent.layout.height))
        }
      >
        {value !== null && terms.length === 0 && (
          <ListRow
            title={t('focus.picker.noTask')}
            leading={<Tile icon="unlink" tone="slate" />}
            onPress={() => pick(null)}
          />
        )}
        {tasks.slice(0, LISTED).map((task) => (
          <ListRow
            key={task.id}
            title={task.title}
            meta={[
              task.id === value && t('focus.picker.linked'),
              task.deadline && format.deadline(task.deadline, now),
              projectOf(projects, task.projectId).name,
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={<Tile {...QUADRANT_EMBLEMS[quadrantOf(task)]} />}
            trailing={task.id === value && <Icon name="check" color="brand" />}
            onPress={() => pick(task.id)}
          />
        ))}
        <LiveText
          variant="secondary"
          color="inkSoft"
          centered
          style={styles.note}
        >
          {tasks.length === 0
            ? t(
                terms.length > 0 ? 'focus.picker.noMatch' : 'focus.picker.empty'
              )
            : more}
        </LiveText>
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // The field and the sheet each bring the screen's margin.
  search: { marginHorizontal: -EDGE },
  note: { paddingTop: 16, paddingHorizontal: EDGE },
})
