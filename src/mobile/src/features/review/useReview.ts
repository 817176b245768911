import { useNavigation } from '@react-navigation/native'
import { singleLine } from '@voice-do-diary/core/text'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast, useAttempt, useNow } from '@/components'
import {
  type Draft,
  type DraftForm,
  fitsLimits,
  formOf,
  isBlank,
  saveAsEntry,
  sortDraft,
  useDrafts,
} from '@/features/drafts'
import { projectOf, useProjects } from '@/features/projects'
import { useFormat } from '@/i18n'
import { useServices } from '@/ports'
import { lastSaved } from './lastSaved'
import { useSmartAnswer } from './useSmartAnswer'

/** Holds on to the draft's last state, so Review stays drawn while it is saved. */
export function useOpenDraft(id: string): Draft | undefined {
  const drafts = useDrafts()
  const [draft, setDraft] = useState(() => drafts.find(id))
  useEffect(() => {
    const unsubscribe = drafts.state.subscribe(() =>
      setDraft((last) => drafts.find(id) ?? last)
    )
    return () => {
      unsubscribe()
      const left = drafts.find(id)
      if (left && isBlank(left)) void drafts.erase(id)
    }
  }, [drafts, id])
  return draft
}

export function useReview(draft: Draft) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { files, haptics } = useServices()
  const format = useFormat()
  const attempt = useAttempt()
  const drafts = useDrafts()
  const projects = useProjects()
  const leaving = useRef(false)
  const { id } = draft

  const smart = useSmartAnswer(draft, useNow())
  const sorted = sortDraft(draft, projects, smart)
  const untitled = t('review.untitled', {
    kind: t(`common.kinds.${sorted.kind}`),
    time: format.time(draft.startedAt, draft.utcOffsetMin),
  })
  const form = formOf(draft, {
    ...sorted,
    title: sorted.title || (draft.audio ? untitled : ''),
  })

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const left = drafts.find(id)
        if (!leaving.current && left && !isBlank(left))
          showToast(t('review.kept'))
      }),
    [navigation, drafts, id, t]
  )

  async function save() {
    if (leaving.current) return
    if (!fitsLimits(draft, form)) return showToast(t('review.tooLong'))
    leaving.current = true
    const title = singleLine(form.title) || sorted.title || untitled
    leaving.current = await attempt(() =>
      saveAsEntry(drafts, files, id, { ...form, title })
    )
    if (!leaving.current) return
    haptics.play('success')
    if (navigation.isFocused()) navigation.goBack()
    lastSaved.setState({ kind: form.kind })
    showToast(
      t(`review.saved.${form.kind}`, {
        project: projectOf(projects, form.projectId).name,
      })
    )
  }

  function discard() {
    if (leaving.current) return
    leaving.current = true
    navigation.goBack()
    if (isBlank(draft)) return
    drafts.discard(id)
    showToast(t('review.discarded'), {
      label: t('common.undo'),
      onPress() {
        drafts.restore(id)
        navigation.navigate('Review', { draftId: id })
      },
    })
  }

  return {
    form,
    sorted,
    smartlySorted: smart !== undefined,
    save,
    discard,
    edit: (edits: Partial<DraftForm>) => drafts.change(id, { edits }),
    setTranscript: (transcript: string) => drafts.change(id, { transcript }),
  }
}
