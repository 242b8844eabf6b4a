import {lazy, type ComponentType} from 'react';
import {ArticleScreen} from '@/screens/Article/ArticleScreen';
import {AuditResultScreen} from '@/screens/AuditResult/AuditResultScreen';
import {AuditSetupScreen} from '@/screens/AuditSetup/AuditSetupScreen';
import {ChallengesScreen} from '@/screens/Challenges/ChallengesScreen';
import {EditLocationScreen} from '@/screens/EditLocation/EditLocationScreen';
import {EditProfileScreen} from '@/screens/EditProfile/EditProfileScreen';
import {HomeScreen} from '@/screens/Home/HomeScreen';
import {LearnScreen} from '@/screens/Learn/LearnScreen';
import {LocationDetailScreen} from '@/screens/LocationDetail/LocationDetailScreen';
import {NewLocationScreen} from '@/screens/NewLocation/NewLocationScreen';
import {OutboxScreen} from '@/screens/Outbox/OutboxScreen';
import {ProfileScreen} from '@/screens/Profile/ProfileScreen';
import {ResetPasswordScreen} from '@/screens/ResetPassword/ResetPasswordScreen';
import {ReviewScreen} from '@/screens/Review/ReviewScreen';
import {SignInScreen} from '@/screens/SignIn/SignInScreen';
import {SignUpScreen} from '@/screens/SignUp/SignUpScreen';
import {SurveyScreen} from '@/screens/Survey/SurveyScreen';
import type {Routes, ScreenProps, TabRoutes} from './routes';

export type ScreenTable = {[Name in keyof Routes]?: ComponentType<ScreenProps<Name>>};

/** Keeps a screen out of the browser's first load. React then holds its skeleton for 300 ms, so only large ones are worth it. */
function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => ({default: await load()}));
}

export const TAB_SCREENS: Record<keyof TabRoutes, ComponentType> = {
  Home: HomeScreen,
  Map: onDemand(() => import('@/screens/Map/MapScreen').then(m => m.MapScreen)),
  Learn: LearnScreen,
  Profile: ProfileScreen,
};

export const ENTRY_SCREENS: ScreenTable = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
};

export const AUDITOR_SCREENS: ScreenTable = {
  NewLocation: NewLocationScreen,
  LocationDetail: LocationDetailScreen,
  EditLocation: EditLocationScreen,
  AuditSetup: AuditSetupScreen,
  Survey: SurveyScreen,
  Review: ReviewScreen,
  AuditResult: AuditResultScreen,
  Article: ArticleScreen,
  Outbox: OutboxScreen,
  Challenges: ChallengesScreen,
  EditProfile: EditProfileScreen,
};

export const ADMIN_SCREENS: ScreenTable = {
  Admin: onDemand(async () => (await import('@/screens/Admin')).AdminScreen),
  AdminReports: onDemand(async () => (await import('@/screens/Admin')).AdminReportsScreen),
  AdminImport: onDemand(async () => (await import('@/screens/Admin')).AdminImportScreen),
  AdminPeople: onDemand(async () => (await import('@/screens/Admin')).AdminPeopleScreen),
  AdminPerson: onDemand(async () => (await import('@/screens/Admin')).AdminPersonScreen),
  AdminAudits: onDemand(async () => (await import('@/screens/Admin')).AdminAuditsScreen),
  AdminActions: onDemand(async () => (await import('@/screens/Admin')).AdminActionsScreen),
  AdminList: onDemand(async () => (await import('@/screens/Admin')).AdminListScreen),
  AdminEditor: onDemand(async () => (await import('@/screens/Admin')).AdminEditorScreen),
};
