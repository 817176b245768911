import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  announce,
  Button,
  Card,
  Chip,
  ChipRow,
  IconButton,
  Sheet,
  type SheetProps,
  Text,
} from '@/components'
import { themedStyles, useTheme } from '@/theme'

interface Props extends SheetProps {
  initial: number
  min: number
  max: number
  /** Common choices, one tap away. */
  presets: number[]
  describe: (value: number) => string
  onChange: (value: number) => void
}

export function NumberSheet({
  initial,
  min,
  max,
  presets,
  describe,
  onChange,
  ...sheet
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { largeText } = useTheme()
  // Quick taps must build on each other, not on what the database last said.
  const [value, setValue] = useState(initial)

  function choose(next: number) {
    setValue(next)
    announce(describe(next))
    onChange(next)
  }

  return (
    <Sheet {...sheet}>
      <Card style={styles.stepper}>
        <IconButton
          icon="minus"
          color="brand"
          label={t('settings.less')}
          disabled={value <= min}
          onPress={() => choose(value - 1)}
          style={styles.step}
        />
        <Text
          variant={largeText ? 'subheading' : 'title'}
          tabular
          centered
          style={styles.value}
        >
          {describe(value)}
        </Text>
        <IconButton
          icon="plus"
          color="brand"
          label={t('settings.more')}
          disabled={value >= max}
          onPress={() => choose(value + 1)}
          style={styles.step}
        />
      </Card>
      <ChipRow
        role="radiogroup"
        aria-label={t('settings.presets')}
        style={styles.presets}
      >
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={String(preset)}
            aria-label={describe(preset)}
            aria-checked={preset === value}
            tone={preset === value ? 'brand' : undefined}
            onPress={() => choose(preset)}
          />
        ))}
      </ChipRow>
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </Sheet>
  )
}

const useStyles = themedStyles((colors) => ({
  stepper: { paddingVertical: 14, flexDirection: 'row', alignItems: 'center' },
  step: { width: 48, height: 48, backgroundColor: colors.brandTint },
  value: { flex: 1 },
  presets: { justifyContent: 'center' },
}))
