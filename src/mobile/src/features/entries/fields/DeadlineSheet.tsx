import {
  dayOf,
  dayStart,
  type Deadline,
  deadlineAt,
  deadlineDay,
  hasTime,
  parseTimeOfDay,
  shiftDay,
} from '@voice-do-diary/core/time'
import { set } from 'date-fns/set'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type ScrollView, StyleSheet } from 'react-native'
import {
  Button,
  ButtonBar,
  Calendar,
  Chip,
  ChipRow,
  Sheet,
  TextField,
  useNow,
} from '@/components'
import { useFormat } from '@/i18n'

const SHORTCUTS = [
  ['today', 0],
  ['tomorrow', 1],
  ['nextWeek', 7],
] as const
const USUAL_HOURS = [9, 12, 18]

interface Props {
  value: Deadline | null
  onChange: (deadline: Deadline | null) => void
  onClose: () => void
}

/** However it is closed, it keeps what was picked. */
export function DeadlineSheet({ value, onChange, onClose }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const today = dayOf(useNow())
  const [day, setDay] = useState(value && deadlineDay(value))
  const [typedTime, setTypedTime] = useState(
    value && hasTime(value) ? format.time(Date.parse(value)) : ''
  )
  const [time, setTime] = useState(() => {
    const moment = value && hasTime(value) ? new Date(value) : null
    return moment && { hours: moment.getHours(), minutes: moment.getMinutes() }
  })
  const [refused, setRefused] = useState(false)
  const scroller = useRef<ScrollView>(null)
  useEffect(() => {
    if (refused) scroller.current?.scrollToEnd({ animated: false })
  }, [refused])
  const unreadable = !time && typedTime.trim() !== ''
  const picked = time ? deadlineAt(set(dayStart(day ?? today), time)) : day

  function finish(deadline: Deadline | null) {
    if (deadline !== value) onChange(deadline)
    onClose()
  }

  function confirm() {
    if (unreadable) setRefused(true)
    else finish(picked)
  }

  function enterTime(text: string, meaning = parseTimeOfDay(text)) {
    setTypedTime(text)
    setTime(meaning)
    setRefused(false)
  }

  return (
    <Sheet
      title={t('entries.deadline')}
      onClose={() => finish(unreadable ? value : picked)}
      scrollRef={scroller}
      footer={
        <ButtonBar>
          {value && (
            <Button
              look="neutral"
              label={t('entries.noDeadline')}
              onPress={() => finish(null)}
              style={styles.clear}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={confirm}
            style={styles.done}
          />
        </ButtonBar>
      }
    >
      <ChipRow>
        {SHORTCUTS.map(([name, days]) => {
          const target = shiftDay(today, days)
          return (
            <Chip
              key={name}
              label={t(`time.${name}`)}
              tone={target === day ? 'brand' : undefined}
              onPress={() => setDay(target)}
            />
          )
        })}
      </ChipRow>
      <Calendar
        key={(day ?? today).slice(0, 7)}
        value={day}
        today={today}
        onChange={setDay}
      />
      <TextField
        label={t('entries.time')}
        placeholder={t('entries.anyTime')}
        value={typedTime}
        error={refused ? t('entries.timeInvalid') : null}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={(text) => enterTime(text)}
        onSubmitEditing={confirm}
      />
      <ChipRow>
        {USUAL_HOURS.map((hours) => {
          const label = format.time(+set(dayStart(today), { hours }))
          return (
            <Chip
              key={hours}
              label={label}
              tone={label === typedTime ? 'brand' : undefined}
              onPress={() => enterTime(label, { hours, minutes: 0 })}
            />
          )
        })}
        {typedTime !== '' && (
          <Chip label={t('entries.anyTime')} onPress={() => enterTime('')} />
        )}
      </ChipRow>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  clear: { flexShrink: 1 },
  done: { flexGrow: 1 },
})
