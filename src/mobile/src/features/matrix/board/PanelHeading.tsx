import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, QUADRANT_EMBLEMS, Text, Touchable } from '@/components'
import { radius, TOUCH, useTheme } from '@/theme'
import { AddToQuadrant, type Place } from '../AddToQuadrant'

interface Props extends Place {
  count: number | undefined
  onPress: () => void
}

// Rough widths in points. Where they do not all fit, the icon gives way.
const NAME_WIDTH = 72
const DIGIT_WIDTH = 8
const ICON_AND_PLUS = 76

export function PanelHeading({ scope, quadrant, count, onPress }: Props) {
  const { t } = useTranslation()
  const { textScale, largeText } = useTheme()
  const [width, setWidth] = useState(Infinity)
  const { icon, tone } = QUADRANT_EMBLEMS[quadrant]
  const name = t(`common.quadrants.${quadrant}`)
  const meaning = t(`matrix.meanings.${quadrant}`)
  const known = count !== undefined
  const figure = known ? t('matrix.count', { count }) : ''
  const needed = (NAME_WIDTH + DIGIT_WIDTH * figure.length) * textScale
  const roomForIcon = width >= needed + ICON_AND_PLUS
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      <View role="heading" aria-level={2}>
        <Touchable
          aria-label={
            known ? t('matrix.heading', { quadrant: name, count }) : name
          }
          onPress={onPress}
          style={styles.target}
        >
          <View style={styles.name}>
            {roomForIcon && (
              <Icon name={icon} size={largeText ? 22 : 16} color={tone} />
            )}
            <Text variant="button" weight="bold" color={tone}>
              {name}
            </Text>
            <Text variant="chip" weight="medium" color={tone}>
              {figure}
            </Text>
          </View>
        </Touchable>
      </View>
      <View style={styles.meaning}>
        <Text variant="badge" weight="regular" color={tone}>
          {meaning}
        </Text>
      </View>
      <View style={styles.plus}>
        <AddToQuadrant scope={scope} quadrant={quadrant} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  target: {
    paddingTop: 11,
    paddingBottom: 23,
    paddingLeft: 12,
    borderRadius: radius.card,
  },
  name: {
    marginRight: TOUCH - 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
  },
  // Lies over the foot of the heading's target.
  meaning: {
    marginTop: -23,
    paddingBottom: 7,
    paddingLeft: 12,
    pointerEvents: 'none',
  },
  plus: { position: 'absolute', top: 0, right: 0 },
})
