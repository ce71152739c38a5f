import { create } from 'zustand';
import { showDistancesIn } from '../utils/format';

/**
 * `departure` says why the last session or membership ended, unless the user ended it: `{reason, workspaceName, unsent,
 * photos, drafts}`, where `reason` is 'session_ended', 'removed' or 'access_ended'. The last three count what stays here.
 */
export const SIGNED_OUT = { token: null, kept: false, user: null, member: null, workspace: null, departure: null };

export const useSession = create(() => ({ restored: false, serverUrl: '', ...SIGNED_OUT }));

useSession.subscribe(({ workspace }) => showDistancesIn(workspace?.distanceUnit));
