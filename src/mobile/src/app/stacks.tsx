import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useStore } from 'zustand'
import { useSignInStore } from '@/features/auth'
import { CodeScreen } from '@/screens/CodeScreen'
import { EntryScreen } from '@/screens/EntryScreen'
import { FocusScreen } from '@/screens/FocusScreen'
import { PasskeysScreen } from '@/screens/PasskeysScreen'
import { PaywallScreen } from '@/screens/PaywallScreen'
import { ProjectsScreen } from '@/screens/ProjectsScreen'
import { QuadrantScreen } from '@/screens/QuadrantScreen'
import { ReviewScreen } from '@/screens/ReviewScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { SignInScreen } from '@/screens/SignInScreen'
import { TriageScreen } from '@/screens/TriageScreen'
import type { Routes } from '@/navigation'
import { guardScreen } from './guardScreen'
import { Tabs } from './Tabs'

const Stack = createNativeStackNavigator<Routes>()
const screenOptions = { headerShown: false }

const signInScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
)

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={guardScreen}>
      {signInScreens}
    </Stack.Navigator>
  )
}

export function SignedInStack() {
  const expired = useStore(useSignInStore().state, (state) => state.expired)
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={guardScreen}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Entry"
        component={EntryScreen}
        getId={({ params }) => params.id}
      />
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="Quadrant" component={QuadrantScreen} />
      <Stack.Screen name="Focus" component={FocusScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Group screenOptions={{ animation: 'fade_from_bottom' }}>
        <Stack.Screen
          name="Review"
          component={ReviewScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Screen name="Triage" component={TriageScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      {/* Renewing leaves the account open, and closes these by removing them. */}
      {expired && signInScreens}
    </Stack.Navigator>
  )
}
