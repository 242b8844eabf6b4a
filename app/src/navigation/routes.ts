import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = Record<'Home' | 'Map' | 'Learn' | 'Profile', undefined>;

/** Parameters are plain strings, since in a browser they are the address. */
export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewLocation: undefined;
  LocationDetail: {locationId: string};
  EditLocation: {locationId: string};
  AuditSetup: {locationId: string};
  /** `missing` is the key of an unanswered question to point out. */
  Survey: {draftId: string; missing?: string};
  Review: {draftId: string};
  AuditResult: {auditId: string; fresh?: 'yes'};
  Article: {articleId: string};
  Outbox: undefined;
  Challenges: undefined;
  EditProfile: undefined;
  Admin: undefined;
  AdminReports: undefined;
  AdminImport: undefined;
  AdminPeople: undefined;
  AdminPerson: {userId: string};
  /** Without `auditorId`, everyone's. */
  AdminAudits: {auditorId?: string} | undefined;
  AdminActions: undefined;
  AdminList: {kind: string};
  /** Without `itemId`, a new item. */
  AdminEditor: {kind: string; itemId?: string};
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Navigation = NativeStackNavigationProp<Routes>;
