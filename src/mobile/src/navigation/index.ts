import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { Quadrant } from '@voice-do-diary/core/matrix'
import type { KindChoice } from '@voice-do-diary/core/model'

/** Where a mic sends what it hears. */
export interface CaptureTarget {
  as: KindChoice
  projectId?: string
  quadrant?: Quadrant
  /** Adds a voice memo to this entry, in place of making a new one. */
  entryId?: string
}

export type TabRoutes = {
  Capture: undefined
  Tasks: undefined
  Matrix: undefined
  Notes: undefined
  Journal: undefined
}

export type Routes = {
  SignIn: undefined
  Code: { email: string }
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Review: { draftId: string }
  Entry: { id: string }
  Projects: undefined
  Quadrant: { quadrant: Quadrant }
  Triage: undefined
  Focus: { taskId?: string } | undefined
  Settings: undefined
  Passkeys: undefined
  /** `blocked` is the recording that the monthly limit stopped. */
  Paywall: { blocked?: CaptureTarget } | undefined
}

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
