import { Children, Fragment, isValidElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { radius, themedStyles } from '@/theme'

interface Props extends ViewProps {
  /** Rows with hairlines between them, in place of padded content. */
  divided?: boolean
}

export function Card({ divided, children, style, ...props }: Props) {
  const styles = useStyles()
  return (
    <View {...props} style={[styles.card, !divided && styles.padded, style]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.line} />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: 14,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  padded: { paddingVertical: 12, gap: 8 },
  line: { height: 1, backgroundColor: colors.line },
}))
