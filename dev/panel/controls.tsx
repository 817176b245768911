import { type PropsWithChildren, useId } from 'react'

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <section>
      <h3>{title}</h3>
      {children}
    </section>
  )
}

interface ChoiceProps<T> {
  label: string
  /** From each option's name to its value. */
  options: Record<string, NoInfer<T>>
  value: T
  onChange: (value: T) => void
}

export function Choice<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const id = useId()
  return (
    <div className="choice">
      <span id={id}>{label}</span>
      <div role="group" aria-labelledby={id}>
        {Object.entries(options).map(([name, option]) => (
          <button
            key={name}
            aria-pressed={option === value}
            onClick={() => onChange(option)}
          >
            {name}
          </button>
        ))}
      </div>
    </div>
  )
}
