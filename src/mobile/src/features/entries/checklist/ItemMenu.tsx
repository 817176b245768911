import { useTranslation } from 'react-i18next'
import { Card, CardRow, Sheet } from '@/components'
import type { Item } from './items'
import type { ItemActions } from './useItemActions'

interface Props {
  items: Item[]
  id: string
  actions: ItemActions
}

/** What dragging does, by taps. */
export function ItemMenu({ items, id, actions }: Props) {
  const { t } = useTranslation()
  const index = items.findIndex((item) => item.id === id)
  const item = items[index]
  if (!item) return null
  const close = () => actions.showMenu(undefined)
  const moves = [
    { name: 'top', icon: 'arrow-up-to-line', to: 0 },
    { name: 'up', icon: 'arrow-up', to: index - 1 },
    { name: 'down', icon: 'arrow-down', to: index + 1 },
    { name: 'bottom', icon: 'arrow-down-to-line', to: items.length - 1 },
  ] as const
  return (
    <Sheet
      title={t('entries.item', { number: index + 1 })}
      message={item.text}
      onClose={close}
    >
      <Card divided>
        {moves
          .filter(({ to }) => to !== index && to in items)
          .map(({ name, icon, to }) => (
            <CardRow
              key={name}
              icon={icon}
              label={t(`entries.moves.${name}`)}
              trailing={null}
              onPress={() => {
                close()
                actions.move(id, to)
              }}
            />
          ))}
        <CardRow
          icon="trash-2"
          tone="red"
          label={t('entries.deleteItem')}
          trailing={null}
          onPress={() => {
            close()
            actions.remove(id)
          }}
        />
      </Card>
    </Sheet>
  )
}
