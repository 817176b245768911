import { useStore } from 'zustand'
import type { Preview } from '../preview/createPreview'
import { switches } from '../preview/switches'
import { Choice, Section } from './controls'

const PHRASES = {
  Shopping: 'Buy milk, eggs and bread tomorrow at six pm',
  Errand: "Remind me to call the bank on Friday at half past ten, it's urgent",
  Jotting: 'The spare key is in the blue pot by the shed',
  'My day':
    'Today I finally finished the report. We went out for noodles afterwards.',
  'Last night':
    'I dreamt I was flying over a flooded library. The lamps were still on under the water.',
}

function sourceOfWords({ microphone }: Preview): string {
  if (switches.getState().speech === 'off') return 'none'
  return microphone.hearsRealWords()
    ? "the browser's on-device recogniser"
    : 'the field above, word by word'
}

export function VoiceSection({ preview }: { preview: Preview }) {
  const state = useStore(switches)
  const { microphone, services } = preview
  const model = useStore(microphone.model)
  const fakeAudio = microphone.present
    ? 'a made-up hum'
    : 'a made-up hum (no microphone found)'
  return (
    <Section title="Voice">
      <label htmlFor="heard">What the mic hears</label>
      <textarea
        id="heard"
        rows={2}
        value={state.heard}
        onChange={({ target }) => switches.setState({ heard: target.value })}
      />
      <div className="pills">
        {Object.entries(PHRASES).map(([name, heard]) => (
          <button key={name} onClick={() => switches.setState({ heard })}>
            {name}
          </button>
        ))}
      </div>
      <Choice
        label="Microphone"
        options={{ On: 'on', Fake: 'fake', Denied: 'denied' }}
        value={state.microphone}
        onChange={(value) => switches.setState({ microphone: value })}
      />
      <Choice
        label="Speech"
        options={{ On: 'on', Typed: 'typed', Off: 'off' }}
        value={state.speech}
        onChange={(speech) => switches.setState({ speech })}
      />
      <small>
        Audio: {microphone.hearsRealAudio() ? 'your microphone' : fakeAudio}.
        <br />
        Words: {sourceOfWords(preview)}.
      </small>
      {microphone.present && model.startsWith('download') && (
        <button
          disabled={model === 'downloading'}
          onClick={services.speech.downloadModel}
        >
          {model === 'downloading'
            ? 'Installing…'
            : 'Install the on-device recogniser'}
        </button>
      )}
    </Section>
  )
}
