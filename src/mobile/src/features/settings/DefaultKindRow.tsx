import { KIND_CHOICES } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardRow, KIND_EMBLEMS, OptionSheet, useAttempt } from '@/components'
import { useDatabase } from '@/db'
import { changePreferences, usePreferences } from '@/features/preferences'

export function DefaultKindRow() {
  const { t } = useTranslation()
  const database = useDatabase()
  const attempt = useAttempt()
  const { defaultKind } = usePreferences()
  const [open, setOpen] = useState(false)
  return (
    <>
      <CardRow
        icon="mic"
        label={t('settings.defaultKind.label')}
        value={t(`common.kinds.${defaultKind}`)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('settings.defaultKind.label')}
          message={t('settings.defaultKind.hint')}
          options={KIND_CHOICES.map((kind) => ({
            value: kind,
            label: t(`common.kinds.${kind}`),
            icon: kind === 'auto' ? 'sparkles' : KIND_EMBLEMS[kind].icon,
          }))}
          value={defaultKind}
          onChange={(kind) =>
            attempt(() => changePreferences(database, { defaultKind: kind }))
          }
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
