import { FlashList } from '@shopify/flash-list'
import type { Project } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  ButtonBar,
  Icon,
  ListRow,
  Screen,
  StackHeader,
  Text,
  Tile,
} from '@/components'
import { useLiveQuery } from '@/db'
import { EDGE } from '@/theme'
import { ProjectEditor } from './ProjectEditor'
import { toneOfProject } from './ProjectMark'
import { readCountedProjects } from './taskCounts'

export function Projects() {
  const { t } = useTranslation()
  const [editing, setEditing] = useState<{ project?: Project }>()
  const projects = useLiveQuery({
    key: ['countedProjects'],
    tables: ['projects', 'entries'],
    read: readCountedProjects,
  })

  return (
    <Screen
      header={<StackHeader title={t('projects.title')} />}
      footer={
        <ButtonBar>
          <Button
            icon="plus"
            label={t('projects.new')}
            onPress={() => setEditing({})}
            style={styles.add}
          />
        </ButtonBar>
      }
    >
      {projects && (
        <FlashList
          data={projects}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item: project }) => (
            <ListRow
              title={project.name}
              meta={t('projects.openTasks', { count: project.openTasks })}
              leading={
                <Tile
                  icon={project.isInbox ? 'inbox' : 'folder'}
                  tone={toneOfProject(project)}
                />
              }
              {...(!project.isInbox && {
                trailing: <Icon name="ellipsis" />,
                onPress: () => setEditing({ project }),
              })}
            />
          )}
          ListFooterComponent={
            projects.length === 1 ? (
              <Text color="inkSoft" centered style={styles.hint}>
                {t('projects.onlyInbox')}
              </Text>
            ) : null
          }
        />
      )}
      {editing && (
        <ProjectEditor {...editing} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: EDGE, paddingBottom: 76 },
  hint: { paddingHorizontal: 20, paddingTop: 32 },
  add: { flex: 1 },
})
