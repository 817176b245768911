import type { NavigationContainerRef } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import { createStore } from 'zustand'
import { hideToast, showToast } from '@/components'
import type { Session } from '@/features/auth'
import { type DraftStore, newDraft, saveAsMemo } from '@/features/drafts'
import type { Routes } from '@/navigation'
import type { Capture } from './context'
import { createCaptureMachine, type Outcome } from './machine/captureMachine'

interface Surroundings {
  session: Session
  drafts: DraftStore
  navigation: NavigationContainerRef<Routes>
  t: TFunction
  mayRecord: () => boolean
}

/** Joins the machine to the screens: where each outcome leads, and what it says. */
export function createCapture({
  session,
  drafts,
  navigation,
  t,
  mayRecord,
}: Surroundings): Capture {
  const { files, locale, permissions, log } = session.services

  async function finish(draftId: string) {
    const entryId = drafts.find(draftId)?.target.entryId
    try {
      const entry = entryId
        ? await session.database.find('entries', entryId)
        : undefined
      if (!entry || entry.deleted)
        return navigation.navigate('Review', { draftId })
      await saveAsMemo(drafts, files, draftId, entry.id)
      navigation.navigate('Entry', { id: entry.id })
      showToast(t('capture.memoAdded'))
    } catch (error) {
      log.failure('save memo', error)
      showToast(t('capture.memoKept'))
    }
  }

  function onOutcome(outcome: Outcome) {
    switch (outcome.type) {
      case 'recorded':
        if (outcome.cause === 'interrupted' || outcome.cause === 'timeLimit')
          showToast(t(`capture.outcomes.${outcome.cause}`))
        return void finish(outcome.draftId)
      case 'cancelled':
        return showToast(t('capture.outcomes.cancelled'), {
          label: t('common.undo'),
          onPress() {
            drafts.restore(outcome.draftId)
            void finish(outcome.draftId)
          },
        })
      case 'limitReached':
        return navigation.navigate('Paywall', { blocked: outcome.target })
      case 'micDenied':
        // Capture has a banner that says the same.
        if (navigation.getCurrentRoute()?.name === 'Capture') return
        return showToast(t('capture.micOff'), {
          label: t('common.openSettings'),
          onPress: () => void permissions.openSettings(),
        })
      default:
        return showToast(t(`capture.outcomes.${outcome.type}`))
    }
  }

  return {
    machine: createCaptureMachine(session, drafts, { mayRecord, onOutcome }),
    pressed: createStore<ReturnType<Capture['pressed']['getState']>>(() => ({
      view: null,
    })),
    finish,
    type(target) {
      hideToast()
      const draft = newDraft(target, locale.timeZone())
      drafts.add(draft)
      navigation.navigate('Review', { draftId: draft.id })
    },
  }
}
