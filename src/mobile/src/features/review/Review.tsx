import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Badge,
  Button,
  ButtonBar,
  EmptyState,
  Screen,
  ScreenScroll,
  StackHeader,
} from '@/components'
import { type Draft, isBlank } from '@/features/drafts'
import {
  BodyField,
  Checklist,
  JournalFields,
  KindSegment,
  TitleField,
} from '@/features/entries'
import { FilingChips } from './FilingChips'
import { SpokenWords } from './SpokenWords'
import { useOpenDraft, useReview } from './useReview'

export function Review({ draftId }: { draftId: string }) {
  const { t } = useTranslation()
  const draft = useOpenDraft(draftId)
  if (draft) return <ReviewForm draft={draft} />
  return (
    <Screen header={<StackHeader leave="close" title={t('review.title')} />}>
      <EmptyState
        icon="pencil-line"
        title={t('review.gone.title')}
        hint={t('review.gone.hint')}
      />
    </Screen>
  )
}

function ReviewForm({ draft }: { draft: Draft }) {
  const { t } = useTranslation()
  const { form, sorted, smartlySorted, edit, setTranscript, save, discard } =
    useReview(draft)
  const inJournal = form.kind === 'diary' || form.kind === 'dream'
  const spokenDeadline =
    form.kind === 'task' && draft.edits.deadline === undefined
  const words = (
    <SpokenWords
      draft={draft}
      marks={spokenDeadline ? sorted.deadlineSpans : []}
      onChange={setTranscript}
    />
  )

  return (
    <Screen
      header={
        <StackHeader leave="close" title={t('review.title')}>
          <View aria-live="polite" style={styles.smart}>
            {smartlySorted && (
              <Badge icon="sparkles" tone="brand" label={t('review.smart')} />
            )}
          </View>
        </StackHeader>
      }
      footer={
        <ButtonBar>
          <Button
            look="neutral"
            label={t('review.discard')}
            onPress={discard}
          />
          <Button
            label={t('review.save')}
            disabled={isBlank(draft)}
            onPress={save}
            style={styles.save}
          />
        </ButtonBar>
      }
    >
      <ScreenScroll contentContainerStyle={styles.fields}>
        <KindSegment value={form.kind} onChange={(kind) => edit({ kind })} />
        {/* Typed words come first, so the fields they fill cannot push them about. */}
        {!draft.audio && words}
        <View>
          <TitleField
            value={form.title}
            onChangeText={(title) => edit({ title })}
          />
          {(form.details !== '' || draft.edits.details !== undefined) && (
            <BodyField
              value={form.details}
              onChangeText={(details) => edit({ details })}
            />
          )}
        </View>
        {(form.kind === 'task' || form.items.length > 0) && (
          <Checklist items={form.items} onChange={(items) => edit({ items })} />
        )}
        {inJournal ? (
          <JournalFields entry={form} onChange={edit} />
        ) : (
          <FilingChips
            form={form}
            repeats={spokenDeadline && sorted.repeats}
            onChange={edit}
          />
        )}
        {draft.audio && words}
      </ScreenScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  smart: { marginRight: 10, flexShrink: 1 },
  save: { flex: 1 },
})
