import { useStore } from 'zustand'
import { switches } from '../preview/switches'
import { Choice, Section } from './controls'

export function PhoneSection() {
  const state = useStore(switches)
  return (
    <Section title="Phone">
      <Choice
        label="Network"
        options={{ Online: false, Offline: true }}
        value={state.offline}
        onChange={(offline) => switches.setState({ offline })}
      />
      <Choice
        label="Storage"
        options={{ Roomy: false, Full: true }}
        value={state.diskFull}
        onChange={(diskFull) => switches.setState({ diskFull })}
      />
      <Choice
        label="Text size"
        options={{ Normal: 1, Large: 1.35, Largest: 2 }}
        value={state.textScale}
        onChange={(textScale) => switches.setState({ textScale })}
      />
    </Section>
  )
}
