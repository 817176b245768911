import { quadrantOf } from '@voice-do-diary/core/matrix'
import type { Entry } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Checkbox, QUADRANT_EMBLEMS, Text } from '@/components'
import {
  BodyField,
  JournalFields,
  TitleField,
  useEntryActions,
} from '@/features/entries'
import { NotSyncedMark } from '@/features/sync'
import { useTheme } from '@/theme'
import { isBlank } from './editor/edits'
import type { EntryEditor } from './editor/entryEditor'
import { isJournal } from './kinds'

interface Props {
  editor: EntryEditor
  entry: Entry
}

/** The title and body, with a task's tick or a journal entry's date, mood and tags. */
export function EntryWords({ editor, entry }: Props) {
  const { t } = useTranslation()
  const { setDone } = useEntryActions()
  const { largeText } = useTheme()
  const isTask = entry.kind === 'task'
  const done = isTask && entry.status === 'done'
  return (
    <View style={styles.row}>
      {isTask && (
        <Checkbox
          round
          size={24}
          label={t('entries.taskDone')}
          tone={done ? 'green' : QUADRANT_EMBLEMS[quadrantOf(entry)].tone}
          checked={done}
          onChange={(checked) => void setDone(entry.id, checked)}
          style={[styles.tick, largeText && styles.lowered]}
        />
      )}
      <View style={styles.words}>
        <TitleField
          value={entry.title}
          color={done ? 'inkSoft' : 'ink'}
          onChangeText={editor.typeTitle}
          style={done && styles.done}
        />
        <View style={styles.mark}>
          <NotSyncedMark entryId={entry.id} />
        </View>
        {isBlank(entry.title) && (
          <Text variant="meta" color="inkSoft" style={styles.hint}>
            {t('entries.blankTitle')}
          </Text>
        )}
        {isJournal(entry.kind) && (
          <View style={styles.journal}>
            <JournalFields entry={entry} onChange={editor.change} />
          </View>
        )}
        <BodyField
          value={entry.body}
          placeholder={t(`entries.bodyPrompts.${entry.kind}`)}
          color={isTask ? 'inkSoft' : 'ink'}
          onChangeText={editor.typeBody}
          style={!isTask && styles.page}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { marginBottom: -12, flexDirection: 'row', alignItems: 'flex-start' },
  tick: { marginLeft: -10, marginRight: 2 },
  lowered: { marginTop: 5 },
  words: { flex: 1 },
  mark: { top: -4, flexDirection: 'row' },
  done: { textDecorationLine: 'line-through' },
  hint: { marginBottom: 8 },
  journal: { gap: 8, marginBottom: 12 },
  page: { minHeight: 60, paddingBottom: 16 },
})
