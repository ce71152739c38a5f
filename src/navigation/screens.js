import Audit from '../screens/admin/AuditScreen';
import Member from '../screens/admin/MemberScreen';
import Team from '../screens/admin/TeamScreen';
import Workspace from '../screens/admin/WorkspaceScreen';
import Register from '../screens/auth/RegisterScreen';
import ResetPassword from '../screens/auth/ResetPasswordScreen';
import SignIn from '../screens/auth/SignInScreen';
import WorkspaceSetup from '../screens/auth/WorkspaceSetupScreen';
import DeletedSites from '../screens/locations/DeletedSitesScreen';
import Import from '../screens/locations/ImportScreen';
import LocationDetail from '../screens/locations/LocationDetailScreen';
import LocationForm from '../screens/locations/LocationFormScreen';
import Regions from '../screens/locations/RegionsScreen';
import DeleteAccount from '../screens/settings/DeleteAccountScreen';
import Password from '../screens/settings/PasswordScreen';
import Profile from '../screens/settings/ProfileScreen';
import NeedsAttention from '../screens/shared/NeedsAttentionScreen';
import TaskDetail from '../screens/tasks/TaskDetailScreen';
import TaskForm from '../screens/tasks/TaskFormScreen';
import Workload from '../screens/tasks/WorkloadScreen';
import VisitLog from '../screens/visits/VisitLogScreen';
import Tabs from './Tabs';

/** The stack's screens at each stage of a session. The first of each is where that stage begins. */
export const SCREENS = {
  signedOut: { SignIn, Register, ResetPassword },
  noWorkspace: { WorkspaceSetup, DeleteAccount },
  member: {
    Tabs,
    LocationDetail,
    LocationForm,
    Import,
    Regions,
    DeletedSites,
    TaskDetail,
    TaskForm,
    Workload,
    VisitLog,
    NeedsAttention,
    Team,
    Member,
    Audit,
    Workspace,
    Profile,
    Password,
    DeleteAccount,
  },
};
