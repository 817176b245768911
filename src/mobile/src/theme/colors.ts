export const lightColors = {
  canvas: '#FFFFFF',
  panel: '#F5F6FA',
  raised: '#FFFFFF',
  line: '#E2E5EE',
  ink: '#151A2D',
  inkSoft: '#565E76',
  brand: '#4350D8',
  onBrand: '#FFFFFF',
  brandTint: '#E9EBFE',
  red: '#C2242F',
  redTint: '#FDECEA',
  amber: '#8F4F00',
  amberTint: '#FFF2DE',
  green: '#14703F',
  greenTint: '#E3F5EA',
  violet: '#7A35C4',
  violetTint: '#F3EAFD',
  slate: '#565E76',
  slateTint: '#F0F2F6',
  toast: '#151A2D',
  onToast: '#FFFFFF',
  toastAction: '#BCC2FF',
  faint: '#C3C7D4',
  scrim: 'rgba(15, 18, 28, 0.45)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

// Nothing here is near white over a large area: dreams are logged in the dark.
export const darkColors: Colors = {
  canvas: '#0F121C',
  panel: '#191D2B',
  raised: '#232839',
  line: '#2C3245',
  ink: '#EEF0F7',
  inkSoft: '#A3AAC0',
  brand: '#A0A9FF',
  onBrand: '#11153A',
  brandTint: '#1E2347',
  red: '#FF9591',
  redTint: '#341B22',
  amber: '#F5BC6B',
  amberTint: '#2F2517',
  green: '#78D8A2',
  greenTint: '#152C23',
  violet: '#D0A8FF',
  violetTint: '#291D3F',
  slate: '#A3AAC0',
  slateTint: '#1A1E2A',
  toast: '#2C3245',
  onToast: '#EEF0F7',
  toastAction: '#BCC2FF',
  faint: '#4A5168',
  scrim: 'rgba(0, 0, 0, 0.6)',
}

/** A colour with a meaning. Each has a tint for its background. */
export type Tone = 'brand' | 'red' | 'amber' | 'green' | 'violet' | 'slate'

export function tintOf(tone: Tone): ColorName {
  return `${tone}Tint`
}
