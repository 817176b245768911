import { LIMITS } from '@voice-do-diary/core/model'
import type { Span } from '@voice-do-diary/core/sorting'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Card,
  GrowingInput,
  LengthNote,
  MarkedText,
  SectionLabel,
  Text,
} from '@/components'
import type { Draft } from '@/features/drafts'
import { AudioPlayer } from '@/features/recordings'
import { themedStyles } from '@/theme'

interface Props {
  draft: Draft
  /** The words that gave the deadline. */
  marks: Span[]
  onChange: (transcript: string) => void
}

export function SpokenWords({
  draft: { transcript, audio },
  marks,
  onChange,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [editing, setEditing] = useState(false)
  const source = audio ? 'spoken' : 'typed'
  const label = t(`review.${source}.label`)
  return (
    <View>
      <SectionLabel style={styles.label}>{label}</SectionLabel>
      <Card>
        <View>
          <GrowingInput
            label={label}
            placeholder={t(`review.${source}.placeholder`)}
            value={transcript}
            autoFocus={!audio}
            onChangeText={onChange}
            onFocus={() => setEditing(true)}
            onBlur={() => setEditing(false)}
            style={!audio && styles.roomy}
          />
          {/* An input cannot colour some of its words, so a marked copy covers it at rest. */}
          {!editing && marks.length > 0 && (
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.marked]}>
              <MarkedText text={transcript} spans={marks} tone="brand" />
            </View>
          )}
        </View>
        <LengthNote text={transcript} limit={LIMITS.body} />
        {audio && (
          <AudioPlayer
            durationSec={audio.durationSec}
            levels={audio.levels}
            locate={async () => audio.path}
          />
        )}
        {audio && !transcript && (
          <Text variant="meta" color="amber">
            {t('review.noWords')}
          </Text>
        )}
      </Card>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  label: { paddingTop: 4, paddingBottom: 6 },
  roomy: { minHeight: 66 },
  marked: { backgroundColor: colors.panel, pointerEvents: 'none' },
}))
