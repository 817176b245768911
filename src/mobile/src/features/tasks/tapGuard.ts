// A browser follows a mouse drag with a click on whatever was dragged, in the
// same turn as the release. That click must not count as a tap.

let justDragged = false

export function dragEnded() {
  justDragged = true
  setTimeout(() => (justDragged = false))
}

export function unlessDragged(tap: () => unknown) {
  if (!justDragged) tap()
}
