import { type Day, dayOf, dayStart } from '@voice-do-diary/core/time'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '@/i18n'
import { useServices } from '@/ports'
import { radius, themedStyles, TOUCH } from '@/theme'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

// Hermes has no Intl.Locale to ask.
const STARTS_ON_SUNDAY = /-(US|CA|MX|BR|JP|KR|TW|HK|IN|IL|PH|ZA)\b/

interface Props {
  value: Day | null
  today: Day
  onChange: (day: Day) => void
}

export function Calendar({ value, today, onChange }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatter } = useFormat()
  const { locale } = useServices()
  const [month, setMonth] = useState(() =>
    startOfMonth(dayStart(value ?? today))
  )
  const names = useMemo(
    () => ({
      month: formatter({ month: 'long', year: 'numeric' }),
      weekday: formatter({ weekday: 'narrow' }),
      day: formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    }),
    [formatter]
  )
  const weeks = eachWeekOfInterval(
    { start: month, end: endOfMonth(month) },
    { weekStartsOn: STARTS_ON_SUNDAY.test(locale.tag) ? 0 : 1 }
  ).map((first) =>
    Array.from({ length: 7 }, (_, index) => addDays(first, index))
  )

  function cell(date: Date) {
    const day = dayOf(date)
    if (date.getMonth() !== month.getMonth())
      return <View key={day} style={styles.cell} />
    const chosen = day === value
    const unchosenColor = day === today ? 'brand' : 'ink'
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={names.day(+date)}
        aria-checked={chosen}
        onPress={() => onChange(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.disc,
            day === today && styles.today,
            chosen && styles.chosen,
          ]}
        >
          <Text
            variant="button"
            weight="medium"
            color={chosen ? 'onBrand' : unchosenColor}
          >
            {date.getDate()}
          </Text>
        </View>
      </Touchable>
    )
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('time.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text
          aria-live="polite"
          variant="subheading"
          centered
          style={styles.share}
        >
          {names.month(+month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('time.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date) => (
          <Text
            key={+date}
            variant="badge"
            color="inkSoft"
            centered
            style={styles.share}
          >
            {names.weekday(+date)}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={names.month(+month)}
        style={styles.weeks}
      >
        {weeks.map((week) => (
          <View key={String(week[0])} style={styles.row}>
            {week.map(cell)}
          </View>
        ))}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  // Always six weeks high, so the month arrows stay under the thumb.
  weeks: { height: 6 * TOUCH, justifyContent: 'space-around' },
  row: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
  cell: {
    flex: 1,
    height: TOUCH,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 38,
    height: 38,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.brandTint },
  chosen: { backgroundColor: colors.brand },
}))
