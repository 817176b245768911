import { SECOND } from '@voice-do-diary/core/time'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FieldError, IconButton, Text } from '@/components'
import { formatClock } from '@/i18n'
import { themedStyles } from '@/theme'
import { Scrubber } from './Scrubber'
import { usePlayback } from './usePlayback'

interface Props extends PropsWithChildren {
  durationSec: number
  levels: number[]
  /** Gives the file's path when Play is pressed. */
  locate: () => Promise<string>
}

/** Its children follow the time, at the end of the row. */
export function AudioPlayer({ durationSec, levels, locate, children }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { playing, positionMs, failed, toggle, seek } = usePlayback(locate)
  const positionSec = Math.min(durationSec, positionMs / SECOND)
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={playing ? 'pause' : 'play'}
          size={18}
          color="onBrand"
          label={t(playing ? 'recordings.pause' : 'recordings.play')}
          onPress={toggle}
          style={styles.play}
        />
        <Scrubber
          levels={levels}
          progress={positionSec / (durationSec || 1)}
          spokenPosition={formatClock(positionSec)}
          onSeek={(progress) => seek(progress * durationSec * SECOND)}
        />
        <Text variant="meta" color="inkSoft" tabular>
          {formatClock(playing || positionSec > 0 ? positionSec : durationSec)}
        </Text>
        {children}
      </View>
      {failed && <FieldError message={t('recordings.unplayable')} />}
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  play: { backgroundColor: colors.brand, outlineOffset: 2 },
}))
