import { LIMITS } from '@voice-do-diary/core/model'
import { singleLine } from '@voice-do-diary/core/text'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import {
  Checkbox,
  CheckMark,
  GrowingInput,
  Icon,
  IconButton,
  LengthNote,
  Text,
} from '@/components'
import {
  MOTION_MS,
  radius,
  shadow,
  themedStyles,
  TOUCH,
  typeStyle,
  useTheme,
} from '@/theme'
import { ItemGrip } from './ItemGrip'
import type { Item } from './items'
import type { ItemActions } from './useItemActions'
import type { ItemDrag } from './useItemDrag'

interface Props extends Item {
  index: number
  actions: ItemActions
  /** Whether the caret was last in this row. */
  edited: boolean
  drag?: ItemDrag
  lifted: boolean
  shift: number
  /** Off at the drop, when rows trade their shift for a new place. */
  sliding: boolean
}

export const ItemRow = memo(function ItemRow({
  id,
  text,
  done,
  index,
  actions,
  edited,
  drag,
  lifted,
  shift,
  sliding,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const padding = useTextPadding()
  const place = t('entries.item', { number: index + 1 })
  const name = singleLine(text) || place
  return (
    <Animated.View
      onLayout={({ nativeEvent }) =>
        drag?.measure(id, nativeEvent.layout.height)
      }
      style={[
        styles.ruled,
        lifted && styles.unseen,
        { transform: [{ translateY: shift }] },
        sliding && SLIDE,
      ]}
    >
      <View style={styles.row}>
        <Checkbox
          label={name}
          checked={done}
          onChange={(checked) => actions.tick(id, checked)}
        />
        <View style={styles.words}>
          <GrowingInput
            label={place}
            value={text}
            color={done ? 'inkSoft' : 'ink'}
            autoFocus={edited}
            enterKeyHint="next"
            blurOnSubmit
            onFocus={() => actions.edit(id)}
            onChangeText={(typed) => actions.type(id, typed)}
            onSubmitEditing={() =>
              text.trim() ? actions.addAt(index + 1) : actions.remove(id)
            }
            style={[padding, done && styles.done]}
          />
          <LengthNote text={singleLine(text)} limit={LIMITS.itemText} />
        </View>
        {(edited || !drag) && (
          <IconButton
            icon="x"
            size={18}
            label={t('entries.removeItem', { item: name })}
            onPress={() => actions.remove(id)}
          />
        )}
        {drag && (
          <ItemGrip
            id={id}
            name={name}
            drag={drag}
            onStep={(step) => actions.move(id, index + step)}
            onPress={() => actions.showMenu(id)}
          />
        )}
      </View>
    </Animated.View>
  )
})

/** The copy of a row that travels with the finger. */
export function LiftedRow({
  item: { text, done },
  top,
  drag: { pointer, scrolled },
}: {
  item: Item
  top: number
  drag: ItemDrag
}) {
  const styles = useStyles()
  const padding = useTextPadding()
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: pointer.get().travel + scrolled.get() }],
  }))
  return (
    <Animated.View
      aria-hidden
      style={[styles.row, styles.lifted, { top }, following]}
    >
      <View style={styles.slot}>
        <CheckMark checked={done} />
      </View>
      <Text style={[styles.words, padding, done && styles.done]}>{text}</Text>
      <View style={styles.slot}>
        <Icon name="grip-vertical" size={18} color="brand" />
      </View>
    </Animated.View>
  )
}

/** Keeps the first line level with its checkbox at any text size. */
function useTextPadding() {
  const { lineHeight } = typeStyle('body', useTheme().textScale)
  return { paddingVertical: Math.max(2, (TOUCH - lineHeight) / 2) }
}

const SLIDE = {
  transitionProperty: 'transform',
  transitionDuration: MOTION_MS,
} as const

const useStyles = themedStyles((colors) => ({
  ruled: { borderBottomWidth: 1, borderColor: colors.line },
  unseen: { opacity: 0 },
  row: {
    marginHorizontal: -11,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  lifted: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
    boxShadow: shadow.lifted,
    pointerEvents: 'none',
  },
  slot: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
}))
