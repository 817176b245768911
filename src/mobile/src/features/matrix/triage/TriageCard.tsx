import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useNow } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { projectOf, useProjects } from '@/features/projects'
import { EntryAudio } from '@/features/recordings'
import { spokenTask, TaskFacts, useTaskFacts } from '@/features/tasks'
import { radius, shadow, themedStyles } from '@/theme'

export function TriageCard({ task }: { task: EntrySummary }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const project = projectOf(useProjects(), task.projectId)
  const facts = useTaskFacts(task, useNow(), project)
  return (
    <View style={styles.card}>
      <Text
        role="heading"
        aria-level={2}
        aria-label={spokenTask(task.title, facts)}
        variant="heading"
      >
        {task.title}
      </Text>
      {!!task.body && (
        <Text color="inkSoft" numberOfLines={3}>
          {task.body}
        </Text>
      )}
      <TaskFacts facts={facts}>
        {!task.deadline && (
          <Text variant="meta" color="inkSoft">
            · {t('entries.noDeadline')}
          </Text>
        )}
      </TaskFacts>
      <EntryAudio entryId={task.id} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 18,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: shadow.floating,
    gap: 10,
  },
}))
