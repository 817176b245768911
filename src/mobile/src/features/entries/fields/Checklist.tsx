import { type ChecklistItem, LIMITS } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { v4 as uuid } from 'uuid'
import {
  Card,
  CardRow,
  Checkbox,
  GrowingInput,
  IconButton,
  LengthNote,
} from '@/components'

export type Item = Pick<ChecklistItem, 'id' | 'text' | 'done'>

interface Props {
  /** May hold blank items, which are still being typed. */
  items: Item[]
  onChange: (items: Item[]) => void
}

const SHOW_COUNT_FROM = LIMITS.items - 10

export function Checklist({ items, onChange }: Props) {
  const { t } = useTranslation()
  const [addedId, setAddedId] = useState<string>()
  const full = items.length >= LIMITS.items
  const change = (id: string, patch: Partial<Item>) =>
    onChange(
      items.map((item) => (item.id === id ? { ...item, ...patch } : item))
    )
  const remove = (id: string) =>
    onChange(items.filter((item) => item.id !== id))

  function addAt(index: number) {
    if (full) return
    const item = { id: uuid(), text: '', done: false }
    setAddedId(item.id)
    onChange([...items.slice(0, index), item, ...items.slice(index)])
  }

  return (
    <Card divided>
      {items.map(({ id, text, done }, index) => {
        const place = t('entries.item', { number: index + 1 })
        return (
          <View key={id} style={styles.row}>
            <Checkbox
              label={text.trim() || place}
              checked={done}
              onChange={(checked) => change(id, { done: checked })}
            />
            <View style={styles.words}>
              <GrowingInput
                label={place}
                value={text}
                color={done ? 'inkSoft' : 'ink'}
                autoFocus={id === addedId}
                enterKeyHint="next"
                blurOnSubmit
                onChangeText={(typed) => change(id, { text: typed })}
                onSubmitEditing={() =>
                  text.trim() ? addAt(index + 1) : remove(id)
                }
                style={[styles.text, done && styles.done]}
              />
              <LengthNote text={text} limit={LIMITS.itemText} />
            </View>
            <IconButton
              icon="x"
              size={18}
              label={t('entries.removeItem', { item: text.trim() || place })}
              onPress={() => remove(id)}
            />
          </View>
        )
      })}
      <CardRow
        icon="plus"
        tone="brand"
        label={t('entries.addItem')}
        value={
          items.length >= SHOW_COUNT_FROM
            ? t('common.countOf', { used: items.length, limit: LIMITS.items })
            : undefined
        }
        trailing={null}
        disabled={full}
        onPress={() => addAt(items.length)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -11,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  words: { flex: 1 },
  text: { paddingVertical: 11 },
  done: { textDecorationLine: 'line-through' },
})
