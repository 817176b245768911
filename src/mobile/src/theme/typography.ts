export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
}

export type Weight = keyof typeof fonts

// Size, line height, weight, and how far large text may enlarge it.
const VARIANTS = {
  timer: [52, 60, 'bold', 1.1],
  title: [28, 34, 'bold', 1.2],
  heading: [22, 28, 'bold', 1.4],
  spoken: [24, 32, 'medium', 1.3],
  subheading: [17, 22, 'semibold', 1.6],
  body: [16, 22, 'regular', 2],
  button: [16, 22, 'semibold', 1.5],
  secondary: [15, 21, 'regular', 2],
  chip: [14, 18, 'semibold', 1.6],
  meta: [13, 18, 'regular', 2],
  badge: [12, 16, 'semibold', 1.6],
  tab: [12, 16, 'medium', 1.2],
} as const satisfies Record<string, [number, number, Weight, number]>

export type TextVariant = keyof typeof VARIANTS

export function typeStyle(
  variant: TextVariant,
  textScale: number,
  weight?: Weight
) {
  const [size, line, usualWeight, maxScale] = VARIANTS[variant]
  const scale = Math.min(textScale, maxScale)
  return {
    fontFamily: fonts[weight ?? usualWeight],
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(line * scale),
  }
}
