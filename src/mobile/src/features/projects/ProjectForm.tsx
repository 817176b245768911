import { LIMITS } from '@voice-do-diary/core/model'
import { singleLine } from '@voice-do-diary/core/text'
import { useTranslation } from 'react-i18next'
import { Button, LengthNote, TextField } from '@/components'
import { ColorPicker } from './ColorPicker'
import type { useProjectForm } from './useProjectForm'

interface Props {
  form: ReturnType<typeof useProjectForm>
  isNew: boolean
}

export function ProjectForm({ form, isNew }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <TextField
        label={t('projects.name')}
        placeholder={t('projects.nameExample')}
        value={form.name}
        error={form.error}
        autoFocus={isNew}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={form.setName}
        onSubmitEditing={form.save}
      />
      <LengthNote text={singleLine(form.name)} limit={LIMITS.projectName} />
      <ColorPicker value={form.color} onChange={form.setColor} />
      <Button
        label={t(isNew ? 'projects.create' : 'common.done')}
        onPress={form.save}
      />
    </>
  )
}
