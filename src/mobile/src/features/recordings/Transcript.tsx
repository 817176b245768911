import { cutText } from '@voice-do-diary/core/text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, Text } from '@/components'

const FOLD_FROM = 280
const FOLDED_LENGTH = 180

export function Transcript({ words }: { words: string }) {
  const { t } = useTranslation()
  const [whole, setWhole] = useState(false)
  const folds = words.length > FOLD_FROM
  const opening = cutText(words, FOLDED_LENGTH)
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
