import { Text, type TextProps } from './Text'
import { useSpokenAlert } from './useSpokenAlert'

/** Text that a screen reader speaks when it appears or changes. */
export function LiveText(props: TextProps & { children: string }) {
  useSpokenAlert(props.children)
  return <Text aria-live="polite" {...props} />
}
