import { useEffect, useRef } from 'react'
import type { View } from 'react-native'
import type { CaptureTarget } from '@/navigation'
import { useCapture } from './context'
import { HoldArea, type HoldAreaProps } from './HoldArea'
import { TAP_MS } from './machine/captureMachine'

interface Props extends Pick<
  HoldAreaProps,
  'label' | 'hint' | 'style' | 'children'
> {
  target: CaptureTarget
  /** A tap opens the keyboard, so the mic waits until the touch is a hold. */
  tapTypes?: boolean
}

/** Makes its children a mic: hold to speak, slide off to cancel, tap for hands-free. */
export function CaptureArea({ target, tapTypes, ...props }: Props) {
  const { machine, pressed, type } = useCapture()
  const view = useRef<View>(null)
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(holdTimer.current), [])

  /** Tells whether the touch had yet to become a hold. */
  function stopWaiting() {
    const waiting = holdTimer.current !== undefined
    clearTimeout(holdTimer.current)
    holdTimer.current = undefined
    return waiting
  }

  function down() {
    const pressedAt = Date.now()
    const press = () => {
      stopWaiting()
      pressed.setState({ view: view.current })
      machine.press(target, pressedAt)
    }
    if (tapTypes) holdTimer.current = setTimeout(press, TAP_MS + 1)
    else press()
  }

  function activate() {
    if (tapTypes) return type(target)
    pressed.setState({ view: view.current })
    machine.tap(target)
  }

  return (
    <HoldArea
      {...props}
      ref={view}
      onDown={down}
      onSlide={(away) => (away && stopWaiting()) || machine.slide(away)}
      onUp={() => (stopWaiting() ? type(target) : machine.release())}
      onLost={() => stopWaiting() || machine.loseTouch()}
      onActivate={activate}
    />
  )
}
