import { LIMITS } from '@voice-do-diary/core/model'
import { useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Card, CardRow } from '@/components'
import { ItemMenu } from './ItemMenu'
import { ItemRow, LiftedRow } from './ItemRow'
import { type ItemList, useItemActions } from './useItemActions'
import { type EdgeScroll, useItemDrag } from './useItemDrag'

interface Props extends ItemList {
  /** Gives each item a grip; only the one being edited then shows Remove. */
  sortable?: boolean
  edgeScroll?: EdgeScroll
}

const FIRST_ROWS = 14
const SHOW_COUNT_FROM = LIMITS.items - 10

export function Checklist({ sortable, edgeScroll, ...list }: Props) {
  const { t } = useTranslation()
  const still = useReducedMotion()
  const { items } = list
  // A long list opens with a screenful, and the rest follows.
  const drawn = useDeferredValue(Infinity, FIRST_ROWS)
  const { actions, editedId, menuId } = useItemActions(list)
  const { drag, lifted, shiftOf } = useItemDrag(items, actions.move, edgeScroll)

  return (
    <Card divided>
      <View>
        {items.slice(0, drawn).map(({ id, text, done }, index) => (
          <ItemRow
            key={id}
            id={id}
            text={text}
            done={done}
            index={index}
            actions={actions}
            edited={id === editedId}
            drag={sortable ? drag : undefined}
            lifted={id === lifted?.item.id}
            shift={shiftOf(index)}
            sliding={!!lifted && !still}
          />
        ))}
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
          disabled={items.length >= LIMITS.items}
          onPress={() => actions.addAt(items.length)}
        />
        {lifted && (
          <LiftedRow item={lifted.item} top={lifted.top} drag={drag} />
        )}
        {!!menuId && <ItemMenu items={items} id={menuId} actions={actions} />}
      </View>
    </Card>
  )
}
