import {lazy, type ComponentType} from 'react';
import {ArticleScreen} from '@/screens/Article/ArticleScreen';
import {AuditResultScreen} from '@/screens/AuditResult/AuditResultScreen';
import {AuditSetupScreen} from '@/screens/AuditSetup/AuditSetupScreen';
import {LocationDetailScreen} from '@/screens/LocationDetail/LocationDetailScreen';
import {NewLocationScreen} from '@/screens/NewLocation/NewLocationScreen';
import {HomeScreen} from '@/screens/Home/HomeScreen';
import {OutboxScreen} from '@/screens/Outbox/OutboxScreen';
import {ReviewScreen} from '@/screens/Review/ReviewScreen';
import {SignInScreen} from '@/screens/SignIn/SignInScreen';
import {SignUpScreen} from '@/screens/SignUp/SignUpScreen';
import {SurveyScreen} from '@/screens/Survey/SurveyScreen';
import type {Routes, ScreenProps, TabRoutes} from './routes';

export type ScreenTable = {[Name in keyof Routes]?: ComponentType<ScreenProps<Name>>};

/** Keeps a screen out of the browser's first load. */
function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => ({default: await load()}));
}

export const TAB_SCREENS: Record<keyof TabRoutes, ComponentType> = {
  Home: HomeScreen,
  Map: onDemand(() => import('@/screens/Map/MapScreen').then(m => m.MapScreen)),
  Learn: onDemand(() => import('@/screens/Learn/LearnScreen').then(m => m.LearnScreen)),
  Profile: onDemand(() => import('@/screens/Profile/ProfileScreen').then(m => m.ProfileScreen)),
};

export const ENTRY_SCREENS: ScreenTable = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: onDemand(() =>
    import('@/screens/ResetPassword/ResetPasswordScreen').then(m => m.ResetPasswordScreen),
  ),
};

export const AUDITOR_SCREENS: ScreenTable = {
  NewLocation: NewLocationScreen,
  LocationDetail: LocationDetailScreen,
  AuditSetup: AuditSetupScreen,
  Survey: SurveyScreen,
  Review: ReviewScreen,
  AuditResult: AuditResultScreen,
  Article: ArticleScreen,
  Outbox: OutboxScreen,
  Challenges: onDemand(() =>
    import('@/screens/Challenges/ChallengesScreen').then(m => m.ChallengesScreen),
  ),
  EditProfile: onDemand(() =>
    import('@/screens/EditProfile/EditProfileScreen').then(m => m.EditProfileScreen),
  ),
};

export const ADMIN_SCREENS: ScreenTable = {
  Admin: onDemand(async () => (await import('@/screens/Admin')).AdminScreen),
  AdminReports: onDemand(async () => (await import('@/screens/Admin')).AdminReportsScreen),
  AdminList: onDemand(async () => (await import('@/screens/Admin')).AdminListScreen),
  AdminEditor: onDemand(async () => (await import('@/screens/Admin')).AdminEditorScreen),
};
