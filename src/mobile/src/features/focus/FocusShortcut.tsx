import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, IconButton, Text, Touchable } from '@/components'
import { radius, tintOf, TOUCH, useTheme } from '@/theme'
import { emblemOf } from './timerEmblem'
import { digitsOf, useFocusTimer } from './useFocusTimer'

/** A header's way into Focus, which shows the time left once a phase has begun. */
export function FocusShortcut() {
  const { t } = useTranslation()
  const { colors, largeText } = useTheme()
  const navigation = useNavigation()
  const timer = useFocusTimer()
  const open = () => navigation.navigate('Focus')
  if (!timer?.current)
    return <IconButton icon="timer" label={t('focus.title')} onPress={open} />

  const { icon, tone } = emblemOf(timer)
  const time = digitsOf(timer)
  const paused = timer.status === 'paused'
  const label = t(paused ? 'focus.shortcutPaused' : 'focus.shortcut', {
    phase: t(`focus.phases.${timer.phase}`),
    time,
  })
  return (
    <Touchable aria-label={label} onPress={open} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[tintOf(tone)] }]}>
        {(paused || !largeText) && <Icon name={icon} size={16} color={tone} />}
        <Text variant="chip" tabular color={tone}>
          {time}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
})
