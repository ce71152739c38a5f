import { create } from 'zustand';

export const SIGNED_OUT = { token: null, kept: false, user: null, member: null, workspace: null };

export const useSession = create(() => ({ restored: false, serverUrl: '', ...SIGNED_OUT }));
