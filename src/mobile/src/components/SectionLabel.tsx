import { StyleSheet } from 'react-native'
import { Text, type TextProps } from './Text'

export function SectionLabel({ style, ...props }: TextProps) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="meta"
      weight="semibold"
      color="inkSoft"
      {...props}
      style={[styles.label, style]}
    />
  )
}

const styles = StyleSheet.create({
  label: { paddingTop: 12, paddingBottom: 4 },
})
