import ApiKeysScreen from '../api-keys/ApiKeysScreen';
import InviteListScreen from '../invites/InviteListScreen';
import AuditScreen from './AuditScreen';
import MemberScreen from './MemberScreen';
import TeamScreen from './TeamScreen';
import WorkspaceScreen from './WorkspaceScreen';

export default {
  ApiKeys: { component: ApiKeysScreen, path: 'keys', tab: 'Settings', needs: 'team.manage' },
  Audit: { component: AuditScreen, path: 'audit', tab: 'Settings', needs: 'team.manage' },
  InviteList: { component: InviteListScreen, path: 'invite-list', under: 'Team', needs: 'team.manage' },
  Member: { component: MemberScreen, path: 'team/:id', under: 'Team', needs: 'team.manage', panel: true },
  Team: { component: TeamScreen, path: 'team', tab: 'Settings', needs: 'team.manage' },
  Workspace: { component: WorkspaceScreen, path: 'workspace', tab: 'Settings', needs: 'workspace.manage' },
};
