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
  /** The entry's text, which often began as a transcript. */
  body: string
}

/** An entry's recordings, each with its transcript. */
export function VoiceMemos({ entryId, body }: Props) {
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

  return useRecordings(entryId)?.map((recording, index) => (
    <Card
      key={recording.id}
      role="group"
      aria-label={t('recordings.memo', { number: index + 1 })}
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
      <Transcript
        words={recording.transcript}
        repeated={recording.transcript === body}
      />
      <BackupStatus recording={recording} />
    </Card>
  ))
}

const styles = StyleSheet.create({
  delete: { marginHorizontal: -12 },
})
