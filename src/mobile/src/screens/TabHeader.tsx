import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { TitleHeader } from '@/components'
import { FocusShortcut } from '@/features/focus'
import type { TabRoutes } from '@/navigation'

interface Props extends PropsWithChildren {
  tab: keyof TabRoutes
  /** An action after the way into Focus; the children come before it. */
  last?: ReactNode
}

export function TabHeader({ tab, last, children }: Props) {
  const { t } = useTranslation()
  return (
    <TitleHeader title={t(`common.tabs.${tab}`)}>
      {children}
      <FocusShortcut />
      {last}
    </TitleHeader>
  )
}
