import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, QUADRANT_EMBLEMS, Text, Touchable } from '@/components'
import { radius, tintOf, TOUCH, useTheme } from '@/theme'
import { useDrag } from '../drag/createDrag'
import { DropLight } from '../drag/DropLight'
import { PanelCards, type PanelCardsProps, STACKED_CARDS } from './PanelCards'
import { PanelHeading } from './PanelHeading'

interface Props extends PanelCardsProps {
  count: number | undefined
}

/** One quadrant of the board. */
export const Panel = memo(function Panel({ count, ...cards }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { colors, largeText: stacked } = useTheme()
  const { register } = useDrag()
  const { scope, quadrant } = cards
  const { tone } = QUADRANT_EMBLEMS[quadrant]
  const open = () => navigation.navigate('Quadrant', { quadrant })
  return (
    <View
      ref={(view) => register(quadrant, view)}
      role="group"
      aria-label={t(`common.quadrants.${quadrant}`)}
      style={[
        styles.panel,
        stacked ? styles.stacked : styles.quarter,
        { backgroundColor: colors[tintOf(tone)] },
      ]}
    >
      <PanelHeading
        scope={scope}
        quadrant={quadrant}
        count={count}
        onPress={open}
      />
      <PanelCards {...cards} />
      {stacked && count !== undefined && count > STACKED_CARDS && (
        <Touchable onPress={open} style={styles.more}>
          <Text variant="chip" color={tone}>
            {t('matrix.showAll', { count })}
          </Text>
          <Icon name="chevron-right" color={tone} />
        </Touchable>
      )}
      <DropLight quadrant={quadrant} />
    </View>
  )
})

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card, overflow: 'hidden' },
  quarter: { flex: 1 },
  stacked: { paddingBottom: 2 },
  more: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
})
