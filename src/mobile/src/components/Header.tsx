import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EDGE } from '@/theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** A tab's large title. Its children are the actions on the right. */
export function TitleHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View style={[styles.bar, styles.titleBar]}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  )
}

interface Props extends PropsWithChildren {
  title?: string
  leave?: 'back' | 'close'
}

/** The bar of a screen opened over the tabs, with actions on the right. */
export function StackHeader({ title, leave = 'back', children }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={leave === 'back' ? 'chevron-left' : 'x'}
          size={24}
          label={t(`common.${leave}`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      {!!title && (
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          style={styles.centre}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titleBar: { paddingLeft: EDGE },
  title: { flex: 1 },
  centre: { flexShrink: 1 },
  side: {
    flexGrow: 1,
    flexBasis: 48,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actions: { justifyContent: 'flex-end' },
})
