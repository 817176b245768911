import type ShareSheet from 'react-native-share'
import type { Share } from '@/ports'
import type { PhoneFiles } from '../storage/files'

export const createShare = (
  sheet: typeof ShareSheet,
  files: PhoneFiles
): Share => ({
  async file(path, type) {
    await sheet.open({
      url: files.uriOf(path),
      type,
      failOnCancel: false,
    })
  },
})
