import { cutText } from '@voice-do-diary/core/text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, Text } from '@/components'

const FOLD_FROM = 280
const FOLDED_LENGTH = 180
const REPEATED_LENGTH = 80

interface Props {
  words: string
  /** The same words are on the screen already, so fewer are shown at first. */
  repeated: boolean
}

export function Transcript({ words, repeated }: Props) {
  const { t } = useTranslation()
  const [whole, setWhole] = useState(false)
  const folds = words.length > (repeated ? REPEATED_LENGTH : FOLD_FROM)
  const opening = cutText(words, repeated ? REPEATED_LENGTH / 2 : FOLDED_LENGTH)
  const shown =
    folds && !whole ? `${opening.replace(/\s+\S{0,20}$/, '')}…` : words
  return (
    <>
      <Text selectable variant="secondary" color="inkSoft">
        {shown || t('recordings.noWords')}
      </Text>
      {folds && (
        <Button
          compact
          look="link"
          label={t(whole ? 'recordings.showLess' : 'recordings.showAll')}
          onPress={() => setWhole(!whole)}
          style={styles.fold}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  fold: { alignSelf: 'flex-start', marginLeft: -14, marginVertical: -12 },
})
