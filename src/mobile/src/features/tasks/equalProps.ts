import { replaceEqualDeep } from '@tanstack/react-query'

/** For `memo`: a task is a new object whenever its place in a list shifts. */
export function equalProps<Props>(before: Props, after: Props): boolean {
  return replaceEqualDeep(before, after) === before
}
