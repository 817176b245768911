import type { Project } from '@voice-do-diary/core/model'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components'
import { lightColors, radius, type Tone, useTheme } from '@/theme'

export const PROJECT_TONES: Tone[] = [
  'brand',
  'green',
  'violet',
  'amber',
  'red',
  'slate',
]

/** A project stores its colour as in the light theme. */
export function toneOfProject({ color }: Pick<Project, 'color'>): Tone {
  return (
    PROJECT_TONES.find((tone) => lightColors[tone] === color.toUpperCase()) ??
    'slate'
  )
}

/** The colour to offer for a new project. */
export function leastUsedColor(projects: Project[]): string {
  const uses = (tone: Tone) =>
    projects.filter((project) => toneOfProject(project) === tone).length
  return lightColors[
    PROJECT_TONES.reduce((best, tone) =>
      uses(tone) < uses(best) ? tone : best
    )
  ]
}

export function ProjectMark({
  project,
  size = 16,
}: {
  project: Project
  size?: number
}) {
  const { colors } = useTheme()
  if (project.isInbox) return <Icon name="inbox" size={size} />
  const dot = { width: size / 2, height: size / 2, margin: (size - 16) * 1.25 }
  return (
    <View
      style={[
        styles.dot,
        dot,
        { backgroundColor: colors[toneOfProject(project)] },
      ]}
    />
  )
}

const styles = StyleSheet.create({ dot: { borderRadius: radius.pill } })
