import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Chip } from '@/components'
import { ProjectMark, toneOfProject, useProjects } from '@/features/projects'
import { EDGE, radius, themedStyles } from '@/theme'
import { chooseScope, useScope } from './useScope'

export function ProjectSwitcher() {
  const { t } = useTranslation()
  const styles = useStyles()
  const projects = useProjects()
  const scope = useScope()
  const animated = !useReducedMotion()
  const several = projects.length > 1
  const scroller = useRef<ScrollView>(null)
  const row = useRef<View>(null)
  const chosenChip = useRef<View>(null)
  const [width, setWidth] = useState(0)

  // The choice may have been made on the other tab, with this row scrolled elsewhere.
  useEffect(() => {
    if (!row.current || width === 0) return
    chosenChip.current?.measureLayout(row.current, (left, _top, chipWidth) =>
      scroller.current?.scrollTo({
        x: left - (width - chipWidth) / 2,
        animated,
      })
    )
  }, [animated, scope, width])

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.scroller}
    >
      <View
        ref={row}
        role="radiogroup"
        aria-label={t('projects.project')}
        style={styles.row}
      >
        {several && (
          <Chip
            ref={scope === null ? chosenChip : null}
            role="radio"
            aria-checked={scope === null}
            filled={scope === null}
            label={t('tasks.all')}
            onPress={() => chooseScope(null)}
          />
        )}
        {projects.map((project) => {
          const chosen = !several || project.id === scope
          const coloured = chosen && !project.isInbox
          return (
            <View key={project.id} style={styles.chip}>
              <Chip
                ref={chosen ? chosenChip : null}
                role="radio"
                aria-checked={chosen}
                filled={chosen}
                tone={coloured ? toneOfProject(project) : undefined}
                icon={project.isInbox ? 'inbox' : undefined}
                leading={
                  chosen ? (
                    <View style={styles.dot} />
                  ) : (
                    <ProjectMark project={project} />
                  )
                }
                label={project.name}
                onPress={() => chooseScope(several ? project.id : null)}
              />
            </View>
          )
        })}
      </View>
    </ScrollView>
  )
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: EDGE, flexDirection: 'row', gap: 8 },
  chip: { maxWidth: 220 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
  },
}))
