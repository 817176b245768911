import { useTranslation } from 'react-i18next'
import { IconButton, Screen, StackHeader } from '@/components'
import { Triage, useTriage } from '@/features/matrix'
import { useScope } from '@/features/tasks'

export function TriageScreen() {
  const { t } = useTranslation()
  const triage = useTriage(useScope())
  return (
    <Screen
      header={
        <StackHeader title={t('matrix.triage.title')} leave="close">
          <IconButton
            icon="undo-2"
            label={t('common.undo')}
            disabled={!triage.canUndo}
            onPress={triage.undo}
          />
        </StackHeader>
      }
    >
      <Triage {...triage} />
    </Screen>
  )
}
