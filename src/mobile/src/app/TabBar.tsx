import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, type IconName, Text, Touchable } from '@/components'
import type { TabRoutes } from '@/navigation'
import { radius, themedStyles } from '@/theme'
import { usePreloadedTabs } from './usePreloadedTabs'

const ICONS: Record<keyof TabRoutes, IconName> = {
  Capture: 'mic',
  Tasks: 'circle-check',
  Matrix: 'layout-grid',
  Notes: 'sticky-note',
  Journal: 'book-open',
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  usePreloadedTabs(navigation)
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes
        const selected = index === state.index
        const color = selected ? 'brand' : 'inkSoft'
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name]} size={23} color={color} />
            <Text
              variant="tab"
              weight={selected ? 'semibold' : 'medium'}
              color={color}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  tab: {
    flex: 1,
    minHeight: 58,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
}))
