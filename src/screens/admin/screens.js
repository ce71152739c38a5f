import ApiKeysScreen from '../api-keys/ApiKeysScreen';
import InviteListScreen from '../invites/InviteListScreen';
import AuditScreen from './AuditScreen';
import MemberScreen from './MemberScreen';
import TeamScreen from './TeamScreen';
import WorkspaceScreen from './WorkspaceScreen';

export default {
  ApiKeys: { component: ApiKeysScreen, path: 'keys', needs: 'team.manage' },
  Audit: { component: AuditScreen, path: 'audit', needs: 'team.manage' },
  InviteList: { component: InviteListScreen, path: 'invite-list', needs: 'team.manage' },
  Member: { component: MemberScreen, path: 'team/:id', needs: 'team.manage', panel: true },
  Team: { component: TeamScreen, path: 'team', needs: 'team.manage' },
  Workspace: { component: WorkspaceScreen, path: 'workspace', needs: 'workspace.manage' },
};
