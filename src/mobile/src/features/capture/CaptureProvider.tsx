import {
  type NavigationContainerRef,
  useNavigation,
} from '@react-navigation/native'
import { type PropsWithChildren, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useSession } from '@/features/auth'
import { createDraftStore, DraftsContext } from '@/features/drafts'
import { stopPlayback } from '@/features/recordings'
import type { Routes } from '@/navigation'
import { CaptureContext } from './context'
import { createCapture } from './createCapture'
import { RecordingOverlay } from './overlay/RecordingOverlay'

/** Wraps the navigator, so that one recording is shared by every mic. */
export function CaptureProvider({
  mayRecord,
  children,
}: PropsWithChildren<{ mayRecord: () => boolean }>) {
  const { t } = useTranslation()
  const session = useSession()
  const navigation = useNavigation<NavigationContainerRef<Routes>>()
  const [drafts] = useState(() => createDraftStore(session))
  const [capture] = useState(() =>
    createCapture({ session, drafts, navigation, t, mayRecord })
  )
  const { machine } = capture
  const state = useStore(machine.state)
  // Only once the finger is up: hiding the pressed control would end its touch.
  const covered = 'take' in state && state.grip === 'handsFree'

  useEffect(() => void drafts.load(), [drafts])
  useEffect(() => machine.watch(), [machine])
  // Stop and Cancel hand the keyboard back to the mic that was pressed.
  useEffect(() => {
    if (covered) return () => capture.pressed.getState().view?.focus()
  }, [capture, covered])
  useEffect(
    () => machine.state.subscribe(() => stopPlayback(session.services)),
    [machine, session]
  )

  return (
    <DraftsContext value={drafts}>
      <CaptureContext value={capture}>
        <View
          collapsable={false}
          aria-hidden={covered}
          {...{ inert: covered }}
          style={styles.app}
        >
          {children}
        </View>
        {'take' in state && (
          <RecordingOverlay key={state.take.draftId} {...state} />
        )}
      </CaptureContext>
    </DraftsContext>
  )
}

const styles = StyleSheet.create({ app: { flex: 1 } })
