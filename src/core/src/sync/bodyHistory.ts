import { type Stamp, stampDevice, type Stamps } from './stamps'

// Beside its fields' stamps, an entry keeps `body@DEVICE`: the last body from
// that device which its own body has replaced. That tells an edit of another
// device's text from an edit made without seeing it.
const historyKey = (stamp: Stamp) => `body@${stampDevice(stamp)}`

export const isBodyHistory = (key: string) => /^body@[\w-]{1,36}$/.test(key)

export function hasSeenBody(stamps: Stamps, body: Stamp): boolean {
  return [stamps.body, stamps[historyKey(body)]].some(
    (seen) => seen && stampDevice(seen) === stampDevice(body) && seen >= body
  )
}

export function withSeenBody(stamps: Stamps, body: Stamp | undefined): Stamps {
  return !body || hasSeenBody(stamps, body)
    ? stamps
    : { ...stamps, [historyKey(body)]: body }
}
