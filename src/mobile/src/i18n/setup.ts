import { createInstance } from 'i18next'
import { english } from './locales/en'

export function createTranslator() {
  const translator = createInstance()
  void translator.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React escapes what it draws.
    interpolation: { escapeValue: false },
  })
  return translator
}
