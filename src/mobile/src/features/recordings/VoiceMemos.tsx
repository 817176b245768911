import type { Recording } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card, IconButton, useUndoable } from '@/components'
import { useDatabase } from '@/db'
import { BackupStatus } from '@/features/backup'
import { RecordingPlayer } from './RecordingPlayer'
import { Transcript } from './Transcript'
import { useRecordings } from './useRecordings'

interface Props {
  entryId: string
  /** The entry's text. A transcript that says just the same is not repeated. */
  body: string
  /** Where a memo that was just recorded has been drawn. */
  onAdded: (top: number) => void
}

/** An entry's recordings, each with its transcript. */
export function VoiceMemos({ entryId, body, onAdded }: Props) {
  const { t } = useTranslation()
  const database = useDatabase()
  const undoable = useUndoable()
  const setDeleted = (id: string, deleted: boolean) =>
    database.write((transaction) =>
      transaction.update('recordings', id, { deleted })
    )
  const remove = (id: string) =>
    undoable(t('recordings.deleted'), async () => {
      await setDeleted(id, true)
      return () => setDeleted(id, false)
    })

  const [seenUntil, setSeenUntil] = useState(Date.now)
  function drawn({ createdAt }: Recording, top: number) {
    if (createdAt <= seenUntil) return
    setSeenUntil(createdAt)
    onAdded(top)
  }

  return useRecordings(entryId)?.map((recording, index) => (
    <Card
      key={recording.id}
      role="group"
      aria-label={t('recordings.memo', { number: index + 1 })}
      onLayout={({ nativeEvent }) => drawn(recording, nativeEvent.layout.y)}
    >
      <RecordingPlayer recording={recording}>
        <IconButton
          icon="trash-2"
          size={18}
          label={t('recordings.delete')}
          onPress={() => void remove(recording.id)}
          style={styles.delete}
        />
      </RecordingPlayer>
      {(!body || recording.transcript !== body) && (
        <Transcript words={recording.transcript} />
      )}
      <BackupStatus recording={recording} />
    </Card>
  ))
}

const styles = StyleSheet.create({
  delete: { marginHorizontal: -12 },
})
