import { QueryClientProvider } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'
import { Announcer, DoubleTapGuard, ErrorBoundary } from '@/components'
import { createSignInStore, SignInContext } from '@/features/auth'
import { createFormat, createTranslator, FormatContext } from '@/i18n'
import { type Services, ServicesContext, useObserved } from '@/ports'
import { createTheme, ThemeContext } from '@/theme'
import { AccountGate } from './AccountGate'
import { createQueryClient } from './queryClient'

export function App({ services }: { services: Services }) {
  const [translator] = useState(createTranslator)
  const [format] = useState(() => createFormat(services.locale, translator.t))
  const [signIns] = useState(() => createSignInStore(services))
  const [queryClient] = useState(createQueryClient)
  const dark = useColorScheme() === 'dark'
  const textScale = useObserved(services.textScale)
  const theme = useMemo(() => createTheme(dark, textScale), [dark, textScale])

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: theme.colors.canvas }}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeContext value={theme}>
            <I18nextProvider i18n={translator}>
              <FormatContext value={format}>
                <QueryClientProvider client={queryClient}>
                  <SignInContext value={signIns}>
                    <ErrorBoundary>
                      <DoubleTapGuard>
                        <AccountGate />
                      </DoubleTapGuard>
                    </ErrorBoundary>
                  </SignInContext>
                </QueryClientProvider>
              </FormatContext>
            </I18nextProvider>
          </ThemeContext>
        </ServicesContext>
      </SafeAreaProvider>
      <Announcer />
    </GestureHandlerRootView>
  )
}
