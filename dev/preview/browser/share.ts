import type { Share } from '@/ports'
import { fileAt } from './privateFolder'

/** A download stands in for the share sheet. */
export const browserShare: Share = {
  async file(path) {
    const file = await fileAt(path)
    const link = document.createElement('a')
    link.href = URL.createObjectURL(file)
    link.download = file.name
    link.click()
  },
}
