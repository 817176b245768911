import { PERSONAS } from '../logins/testLogins'
import { Section } from './controls'

export function LoginSection() {
  return (
    <Section title="Test logins">
      <div className="logins">
        {Object.entries(PERSONAS).map(([persona, { name, about }]) => (
          <a key={persona} href={`/?login=${persona}`}>
            {name}
            <small>{about}</small>
          </a>
        ))}
      </div>
    </Section>
  )
}
