import { useMemo, useRef } from 'react'
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native'

const ZONE = 56
const FASTEST_STEP = 12

/** Lets a drag scroll the screen by resting near its top or bottom. */
export function useEdgeScroll() {
  const view = useRef<ScrollView>(null)
  const frame = useRef({ top: 0, height: 0, contentHeight: 0, offset: 0 })
  return useMemo(
    () => ({
      scrollProps: {
        ref: view,
        scrollEventThrottle: 16,
        onLayout: () =>
          view.current
            ?.getNativeScrollRef()
            ?.measureInWindow((_left, top, _width, height) =>
              Object.assign(frame.current, { top, height })
            ),
        onContentSizeChange(_width: number, height: number) {
          frame.current.contentHeight = height
        },
        onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
          frame.current.offset = nativeEvent.contentOffset.y
        },
      },
      scrollTo: (y: number) => view.current?.scrollTo({ y, animated: false }),
      edgeScroll: {
        offset: () => frame.current.offset,
        follow(pointerY: number) {
          const { top, height, contentHeight, offset } = frame.current
          const depth = (inside: number) =>
            Math.min(1, Math.max(0, 1 - inside / ZONE))
          const pull = depth(top + height - pointerY) - depth(pointerY - top)
          if (pull === 0) return
          const y = Math.min(
            contentHeight - height,
            offset + pull * FASTEST_STEP
          )
          view.current?.scrollTo({ y: Math.max(0, y), animated: false })
        },
      },
    }),
    []
  )
}
