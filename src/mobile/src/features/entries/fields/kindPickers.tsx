import { ENTRY_KINDS, type EntryKind } from '@voice-do-diary/core/model'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { KIND_EMBLEMS, OptionSheet, Segment } from '@/components'

interface Props {
  value: EntryKind
  onChange: (kind: EntryKind) => void
}

const kindOptions = (t: TFunction) =>
  ENTRY_KINDS.map((kind) => ({
    value: kind,
    label: t(`common.kinds.${kind}`),
    icon: KIND_EMBLEMS[kind].icon,
  }))

export function KindSegment(props: Props) {
  const { t } = useTranslation()
  return (
    <Segment label={t('entries.kind')} options={kindOptions(t)} {...props} />
  )
}

export function KindSheet(props: Props & { onClose: () => void }) {
  const { t } = useTranslation()
  return (
    <OptionSheet
      title={t('entries.kind')}
      message={t('entries.kindKeepsAll')}
      options={kindOptions(t)}
      {...props}
    />
  )
}
