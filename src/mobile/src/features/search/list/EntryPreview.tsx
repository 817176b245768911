import { useNavigation } from '@react-navigation/native'
import type { Entry } from '@voice-do-diary/core/model'
import { findMarks, previewOf } from '@voice-do-diary/core/search'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  type Emblem,
  Icon,
  KIND_EMBLEMS,
  MarkedText,
  MOOD_EMBLEMS,
  Tile,
  Touchable,
} from '@/components'
import { themedStyles, typeStyle, useTheme } from '@/theme'
import { EntryFacts, type RowProps } from './EntryFacts'

const SOURCE_ICONS = { item: 'list-checks', transcript: 'mic' } as const

function emblemOf({ kind, mood, lucid }: Entry): Emblem {
  if (kind === 'diary' && mood) return MOOD_EMBLEMS[mood]
  if (kind === 'dream' && lucid)
    return { ...KIND_EMBLEMS.dream, icon: 'sparkles' }
  return KIND_EMBLEMS[kind]
}

export function EntryPreview(props: RowProps) {
  const { entry, match } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles()
  const { largeText, textScale } = useTheme()
  const { source, text } =
    match?.preview ??
    previewOf(entry.title, [{ source: 'body', text: entry.body }])
  const marked = (words: string) =>
    ({
      text: words,
      spans: match ? findMarks(words, match.terms) : [],
      tone: 'amber',
      markWeight: 'semibold',
    }) as const
  const title = marked(entry.title)
  const lines = largeText ? 3 : 2

  return (
    <Touchable
      onPress={() => navigation.navigate('Entry', { id: entry.id })}
      style={styles.row}
    >
      {entry.kind !== 'note' && <Tile {...emblemOf(entry)} />}
      <View style={styles.words}>
        <MarkedText
          {...title}
          weight="semibold"
          // Cutting a title short could hide its mark.
          numberOfLines={title.spans.length > 0 ? undefined : lines}
        />
        {text !== '' && (
          <View style={styles.passage}>
            {source !== 'body' && (
              <View
                role="img"
                aria-label={t(`search.foundIn.${source}`)}
                style={[
                  styles.source,
                  { height: typeStyle('secondary', textScale).lineHeight },
                ]}
              >
                <Icon name={SOURCE_ICONS[source]} size={15} />
              </View>
            )}
            <MarkedText
              {...marked(text)}
              variant="secondary"
              color="inkSoft"
              numberOfLines={lines}
              style={styles.preview}
            />
          </View>
        )}
        <EntryFacts {...props} />
      </View>
    </Touchable>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingVertical: 11,
    flexDirection: 'row',
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1, gap: 3 },
  passage: { flexDirection: 'row', gap: 6 },
  source: { justifyContent: 'center' },
  preview: { flex: 1 },
}))
