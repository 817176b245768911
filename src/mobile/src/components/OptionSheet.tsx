import type { ReactNode } from 'react'
import { Card } from './Card'
import { CardRow } from './CardRow'
import { Icon, type IconName } from './Icon'
import { Sheet, type SheetProps } from './Sheet'

interface Props<T> extends SheetProps {
  options: { value: T; label: string; icon?: IconName; leading?: ReactNode }[]
  value: T
  onChange: (value: T) => void
}

/** Picks one value and closes. */
export function OptionSheet<T>({
  options,
  value,
  onChange,
  children,
  ...sheet
}: Props<T>) {
  return (
    <Sheet {...sheet}>
      <Card divided role="radiogroup" aria-label={sheet.title}>
        {options.map(({ value: choice, ...option }) => (
          <CardRow
            key={String(choice)}
            {...option}
            role="radio"
            aria-checked={choice === value}
            trailing={
              choice === value ? <Icon name="check" color="brand" /> : null
            }
            onPress={() => {
              onChange(choice)
              sheet.onClose()
            }}
          />
        ))}
      </Card>
      {children}
    </Sheet>
  )
}
