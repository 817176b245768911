import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { TabRoutes } from '@/navigation'
import { CaptureScreen } from '@/screens/CaptureScreen'
import { JournalScreen } from '@/screens/JournalScreen'
import { MatrixScreen } from '@/screens/MatrixScreen'
import { NotesScreen } from '@/screens/NotesScreen'
import { TasksScreen } from '@/screens/TasksScreen'
import { guardScreen } from './guardScreen'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Matrix" component={MatrixScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
    </Tab.Navigator>
  )
}
