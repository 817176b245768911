import type { ReactNode } from 'react'
import { View } from 'react-native'
import { themedStyles } from '@/theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  title: string
  meta?: string
  leading?: ReactNode
  /** Shown inside the row's target. */
  trailing?: ReactNode
  /** A control of its own, beside the row's target. */
  action?: ReactNode
  onPress?: () => void
}

/** A flat row over a hairline. Its list supplies the margin at the edges. */
export function ListRow({
  title,
  meta,
  leading,
  trailing,
  action,
  onPress,
}: Props) {
  const styles = useStyles()
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text weight="medium" numberOfLines={onPress ? 2 : undefined}>
          {title}
        </Text>
        {!!meta && (
          <Text variant="meta" color="inkSoft">
            {meta}
          </Text>
        )}
      </View>
      {trailing}
    </>
  )
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  content: {
    flex: 1,
    minHeight: 60,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1, gap: 1 },
}))
