import { Projects } from '@/features/projects'

export function ProjectsScreen() {
  return <Projects />
}
