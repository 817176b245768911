import { useEffect, useState } from 'react'
import type { Fault } from '../server/faults'
import { Choice, Section } from './controls'

type Mode = Fault['mode']

/** Sets the server's mode if one is given. Null if it does not answer. */
const exchangeMode = (mode?: Mode): Promise<Mode | null> =>
  fetch(
    '/api/dev/fault',
    mode && {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ mode }),
    }
  )
    .then((response) => response.json())
    .then(
      (fault: Fault) => fault.mode,
      () => null
    )

export function ServerSection() {
  const [mode, setMode] = useState<Mode | null>('normal')
  useEffect(() => void exchangeMode().then(setMode), [])
  return (
    <Section title="Server">
      <Choice<Mode | null>
        label="Replies"
        options={{
          Prompt: 'normal',
          Late: 'delay',
          Failing: 'fail',
          Refusing: 'refuse',
        }}
        value={mode}
        onChange={(next) => void exchangeMode(next ?? 'normal').then(setMode)}
      />
    </Section>
  )
}
