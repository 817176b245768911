import { SETTING_RANGES } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, CardRow, type IconName, useAttempt } from '@/components'
import { useDatabase } from '@/db'
import { changePreferences, usePreferences } from '@/features/preferences'
import { NumberSheet } from './NumberSheet'

interface Props {
  name: keyof typeof SETTING_RANGES
  icon: IconName
  presets: number[]
}

function NumberRow({ name, icon, presets }: Props) {
  const { t } = useTranslation()
  const database = useDatabase()
  const attempt = useAttempt()
  const value = usePreferences()[name]
  const [open, setOpen] = useState(false)
  const range = SETTING_RANGES[name]
  const unit = name === 'sessionsBeforeLong' ? 'sessions' : 'minutes'
  const describe = (count: number) => t(`settings.${unit}`, { count })

  async function save(next: number) {
    const saved = await attempt(() =>
      changePreferences(database, { [name]: next })
    )
    // The sheet would hide the toast that tells of the failure.
    if (!saved) setOpen(false)
  }

  return (
    <>
      <CardRow
        icon={icon}
        label={t(`settings.${name}.label`)}
        value={describe(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <NumberSheet
          title={t(`settings.${name}.label`)}
          message={t(`settings.${name}.hint`, range)}
          initial={value}
          {...range}
          presets={presets}
          describe={describe}
          onChange={save}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

export function FocusSettings() {
  return (
    <Card divided>
      <NumberRow name="workMin" icon="timer" presets={[15, 25, 45, 60, 90]} />
      <NumberRow
        name="shortBreakMin"
        icon="coffee"
        presets={[3, 5, 10, 15, 30]}
      />
      <NumberRow
        name="longBreakMin"
        icon="armchair"
        presets={[10, 15, 20, 30, 60]}
      />
      <NumberRow
        name="sessionsBeforeLong"
        icon="repeat"
        presets={[2, 3, 4, 5, 6]}
      />
    </Card>
  )
}
