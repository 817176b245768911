export function ServerSection() {
  return null
}
