import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useNotificationTaps } from '../hooks/followers/useNotificationTaps';
import { AboutScreen } from '../screens/AboutScreen';
import { ActiveWalkScreen } from '../screens/ActiveWalkScreen';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { ConnectScreen } from '../screens/ConnectScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EntryEditorScreen } from '../screens/EntryEditorScreen';
import { FollowersScreen } from '../screens/FollowersScreen';
import { HostelDetailScreen } from '../screens/HostelDetailScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { MapScreen } from '../screens/MapScreen';
import { MyPlacesScreen } from '../screens/MyPlacesScreen';
import { OfflineDownloadsScreen } from '../screens/OfflineDownloadsScreen';
import { PendingUploadsScreen } from '../screens/PendingUploadsScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { PurchasesScreen } from '../screens/PurchasesScreen';
import { RecapScreen } from '../screens/RecapScreen';
import { RouteBuilderScreen } from '../screens/RouteBuilderScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { RoutesScreen } from '../screens/RoutesScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StageDetailScreen } from '../screens/StageDetailScreen';
import { StageSummaryScreen } from '../screens/StageSummaryScreen';
import { StampEditorScreen } from '../screens/StampEditorScreen';
import { StartWalkScreen } from '../screens/StartWalkScreen';
import { TrailScreen } from '../screens/TrailScreen';
import { WalkJournalScreen } from '../screens/WalkJournalScreen';
import { TabBar } from './TabBar';
import type { StackParamList, TabParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Routes" component={RoutesScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Trail" component={TrailScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator() {
  useNotificationTaps();
  return (
    // The full-screen back gesture of iOS 26 would compete with maps and the photo pager.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="StageDetail" component={StageDetailScreen} />
      <Stack.Screen name="HostelDetail" component={HostelDetailScreen} />
      <Stack.Screen name="OfflineDownloads" component={OfflineDownloadsScreen} />
      <Stack.Screen name="MyPlaces" component={MyPlacesScreen} />
      <Stack.Screen name="WalkJournal" component={WalkJournalScreen} />
      <Stack.Screen name="Recap" component={RecapScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen name="Purchases" component={PurchasesScreen} />
      <Stack.Screen name="PendingUploads" component={PendingUploadsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {/* Not native modals, which would cover the sheets and toasts on iOS. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RouteBuilder" component={RouteBuilderScreen} />
        <Stack.Screen name="StartWalk" component={StartWalkScreen} />
        <Stack.Screen name="ActiveWalk" component={ActiveWalkScreen} />
        <Stack.Screen name="StageSummary" component={StageSummaryScreen} />
        <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="StampEditor" component={StampEditorScreen} />
        <Stack.Screen name="Followers" component={FollowersScreen} />
        <Stack.Screen name="Connect" component={ConnectScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
