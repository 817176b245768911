import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton, TitleHeader } from '@/components'
import type { TabRoutes } from '@/navigation'

interface Props extends PropsWithChildren {
  tab: keyof TabRoutes
  /** An action after the way into Focus; the children come before it. */
  last?: ReactNode
}

export function TabHeader({ tab, last, children }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <TitleHeader title={t(`common.tabs.${tab}`)}>
      {children}
      <IconButton
        icon="timer"
        label={t('focus.title')}
        onPress={() => navigation.navigate('Focus')}
      />
      {last}
    </TitleHeader>
  )
}
