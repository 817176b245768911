import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { showToast } from '@/components'
import { useSession } from '@/features/auth'
import { useSaveBeforeSync } from '@/features/sync'
import { editorFor } from './editor/editors'

/** Opens an entry for as long as the screen lasts, and says if leaving left anything unsaved. */
export function useEntryEditor(id: string) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const session = useSession()
  const [editor] = useState(() => editorFor(session, id))
  useSaveBeforeSync(editor.save)

  useEffect(() => {
    const close = editor.open()
    return () =>
      void close().then(() => {
        const { content, problem } = editor.state.getState()
        if (!problem || !content || content.entry.deleted) return
        showToast(t(`entries.leftUnsaved.${problem}`), {
          label: t('entries.open'),
          onPress: () => navigation.navigate('Entry', { id }),
        })
      })
  }, [editor, id, navigation, t])

  return { editor, ...useStore(editor.state) }
}
