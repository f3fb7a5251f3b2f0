import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Routes: undefined;
  Map: { routeId?: string; placeId?: string } | undefined;
  Trail: { section?: 'people' | 'board' | 'messages' } | undefined;
  Journal: undefined;
  Profile: undefined;
};

/** Parameters are ids, never whole records. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;

  RouteDetail: { routeId: string };
  StageDetail: { routeId: string; stageId: string };
  HostelDetail: { routeId: string; hostelId: string };
  RouteBuilder: { routeId?: string } | undefined;
  OfflineDownloads: undefined;
  MyPlaces: undefined;

  StartWalk: { routeId: string; stageId?: string };
  ActiveWalk: { walkId: string };
  StageSummary: { stageLogId: string };

  WalkJournal: {
    walkId: string;
    section?: 'days' | 'photos' | 'stamps' | 'messages';
    encouragementId?: string;
  };
  EntryEditor: { walkId: string; entryId?: string; date?: string };
  PhotoViewer: { photoId: string };
  StampEditor: { walkId: string; stampId?: string };
  Recap: { walkId: string };
  Followers: { walkId: string };

  Connect: { section: 'myCode' | 'scan' };
  Conversation: { pairId: string };
  BlockedPeople: undefined;

  Purchases: undefined;
  PendingUploads: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
