import type { Span } from '@voice-do-diary/core/sorting'
import { Fragment } from 'react'
import { tintOf, type Tone, useTheme, type Weight } from '@/theme'
import { Text, type TextProps } from './Text'

interface Props extends Omit<TextProps, 'children'> {
  text: string
  /** In order, and not overlapping. */
  spans: Span[]
  tone: Tone
  markWeight?: Weight
}

export function MarkedText({ text, spans, tone, markWeight, ...props }: Props) {
  const { colors } = useTheme()
  return (
    <Text {...props}>
      {spans.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(spans[index - 1]?.end ?? 0, start)}
          <Text
            testID="mark"
            variant={props.variant}
            weight={markWeight ?? props.weight}
            color={tone}
            style={{ backgroundColor: colors[tintOf(tone)] }}
          >
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </Text>
  )
}
