import { ENTRY_KINDS, type EntryKind } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { KIND_EMBLEMS, Segment } from '@/components'

export function KindSegment(props: {
  value: EntryKind
  onChange: (kind: EntryKind) => void
}) {
  const { t } = useTranslation()
  const options = ENTRY_KINDS.map((kind) => ({
    value: kind,
    label: t(`common.kinds.${kind}`),
    icon: KIND_EMBLEMS[kind].icon,
  }))
  return <Segment label={t('entries.kind')} options={options} {...props} />
}
