import { useQueryErrorResetBoundary } from '@tanstack/react-query'
import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '@/ports'
import { EmptyState } from './EmptyState'

interface CatcherProps extends PropsWithChildren {
  fallback: (retry: () => void) => ReactNode
  onError: (error: unknown) => void
}

class Catcher extends Component<CatcherProps> {
  override state = { failed: false }

  static getDerivedStateFromError = () => ({ failed: true })

  override componentDidCatch(error: unknown) {
    this.props.onError(error)
  }

  override render() {
    if (!this.state.failed) return this.props.children
    return this.props.fallback(() => this.setState({ failed: false }))
  }
}

export function ErrorBoundary({ children }: PropsWithChildren) {
  const { log } = useServices()
  const queries = useQueryErrorResetBoundary()
  return (
    <Catcher
      onError={(error) => log.failure('render', error)}
      fallback={(retry) => (
        <ErrorState
          onRetry={() => {
            queries.reset()
            retry()
          }}
        />
      )}
    >
      {children}
    </Catcher>
  )
}

export function ErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="triangle-alert"
      tone="amber"
      title={t('common.broken.title')}
      hint={t('common.broken.hint')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  )
}
