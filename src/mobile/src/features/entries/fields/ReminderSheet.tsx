import {
  REMINDER_OFFSETS,
  type ReminderOffset,
} from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { OptionSheet } from '@/components'

interface Props {
  value: ReminderOffset | null
  onChange: (offset: ReminderOffset | null) => void
  onClose: () => void
}

export function ReminderSheet(props: Props) {
  const { t } = useTranslation()
  const options = [null, ...REMINDER_OFFSETS].map((offset) => ({
    value: offset,
    label: t(`entries.offsets.${offset ?? 'none'}`),
  }))
  return (
    <OptionSheet title={t('entries.reminder')} options={options} {...props} />
  )
}
