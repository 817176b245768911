/** The margin at the screen's edge. */
export const EDGE = 16
/** The smallest target for a thumb. */
export const TOUCH = 44
export const MOTION_MS = 180

export const radius = {
  badge: 6,
  tile: 10,
  control: 12,
  card: 16,
  sheet: 20,
  pill: 999,
}

export const shadow = {
  low: '0 1px 3px rgba(15, 18, 28, 0.12)',
  floating: '0 2px 14px rgba(15, 18, 28, 0.1)',
  lifted: '0 6px 18px rgba(15, 18, 28, 0.26)',
}
