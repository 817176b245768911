import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Banner } from '@/components'
import { useServices } from '@/ports'
import { useCapture } from '../context'

/** Whatever most stands in the way of recording, and how to mend it. */
export function CaptureNotices() {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const { readiness } = useCapture().machine
  const { microphone, diskFull, speech } = useStore(readiness.state)
  const [declined, setDeclined] = useState(false)

  if (microphone === 'denied') {
    return (
      <Banner
        icon="mic-off"
        message={t('capture.micOff')}
        action={{
          label: t('common.openSettings'),
          onPress: () => void permissions.openSettings(),
        }}
      />
    )
  }
  if (diskFull)
    return <Banner icon="hard-drive" message={t('capture.storageFull')} />
  if (declined || (speech !== 'downloadable' && speech !== 'downloading'))
    return null
  return (
    <Banner
      icon="download"
      tone="brand"
      message={t(`capture.model.${speech}`)}
      action={
        speech === 'downloadable'
          ? {
              label: t('capture.model.download'),
              onPress: readiness.downloadSpeechModel,
            }
          : undefined
      }
      dismiss={{ label: t('common.notNow'), onPress: () => setDeclined(true) }}
    />
  )
}
