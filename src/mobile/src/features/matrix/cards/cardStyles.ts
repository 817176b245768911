import { radius, shadow, themedStyles, TOUCH, useTheme } from '@/theme'

/** Between a card and its quadrant's edge. The tick and the grip reach into it. */
const INSET = 7
const GAP = 6

/** The size and place of a card's tick and grip. */
export function useCardControls() {
  const { check, grip, roomyCheck, roomyGrip } = useCardStyles()
  return useTheme().largeText
    ? {
        check: { size: 24, style: [check, roomyCheck] },
        grip: { size: 24, style: [grip, roomyGrip] },
      }
    : { check: { size: 18, style: check }, grip: { size: 15, style: grip } }
}

export const useCardStyles = themedStyles((colors) => ({
  cell: { paddingTop: 1, paddingBottom: GAP - 1 },
  surface: {
    position: 'absolute',
    top: 1,
    bottom: GAP - 1,
    left: INSET,
    right: INSET,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
    boxShadow: shadow.low,
  },
  raised: {
    boxShadow: shadow.lifted,
    borderWidth: 1,
    borderColor: colors.line,
  },
  words: {
    minHeight: TOUCH,
    paddingVertical: 9,
    paddingLeft: 39,
    paddingRight: INSET + 3,
    justifyContent: 'center',
    gap: 3,
    pointerEvents: 'box-none',
  },
  roomyWords: { paddingLeft: 50 },
  title: { paddingRight: 14, pointerEvents: 'none' },
  roomyTitle: { paddingRight: 26 },
  check: {
    position: 'absolute',
    top: 1,
    left: 1,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roomyCheck: { top: 6, left: 7 },
  grip: {
    position: 'absolute',
    top: 1,
    right: 0,
    width: TOUCH,
    height: TOUCH,
  },
  roomyGrip: { top: 6 },
  gripFace: {
    height: TOUCH,
    paddingRight: INSET + 2,
    borderRadius: radius.tile,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // Its target spills over the card's foot, and takes no more room than its badge.
  urgent: { marginTop: -9, marginBottom: -15, paddingBottom: 6 },
  leftBehind: { opacity: 0.35 },
}))
