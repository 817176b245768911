import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  StackHeader,
} from '@/components'
import { useEntryActions } from '@/features/entries'
import type { Content } from './editor/edits'
import { EntryButtons } from './EntryButtons'
import { EntryForm } from './EntryForm'
import { useEntryEditor } from './useEntryEditor'

export function EntryDetail({ id }: { id: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const actions = useEntryActions()
  const { editor, content: live, problem } = useEntryEditor(id)
  // Stays drawn while it is deleted, so that "gone" does not flash on the way out.
  const [leaving, setLeaving] = useState<Content>()
  const content = leaving ?? live

  async function remove(shown: Content) {
    setLeaving(shown)
    await editor.finish()
    if (!(await actions.remove(shown.entry))) setLeaving(undefined)
    else if (navigation.isFocused()) navigation.goBack()
  }

  if (!content)
    return (
      <Screen header={<StackHeader />}>
        {content === null ? (
          <EmptyState
            icon="trash-2"
            tone="slate"
            title={t('entries.gone.title')}
            hint={t('entries.gone.hint')}
            action={{
              label: t('entries.gone.leave'),
              onPress: () => navigation.goBack(),
            }}
          />
        ) : (
          problem && <ErrorState onRetry={editor.save} />
        )}
      </Screen>
    )

  const { kind } = content.entry
  return (
    <Screen
      header={
        <StackHeader title={t(`common.kinds.${kind}`)}>
          <IconButton
            icon="trash-2"
            label={t(`entries.delete.${kind}`)}
            disabled={!!leaving}
            onPress={() => void remove(content)}
          />
        </StackHeader>
      }
      footer={<EntryButtons entry={content.entry} />}
    >
      <EntryForm editor={editor} failed={problem === 'failed'} {...content} />
    </Screen>
  )
}
