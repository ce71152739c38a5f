import { bodyOf, http } from './http';

export const createWorkspace = (workspace) => bodyOf(http.post('/workspaces', workspace));

export const joinWorkspace = ({ code }) => bodyOf(http.post('/workspaces/join', { code }));

export const updateWorkspace = (changes) => bodyOf(http.patch('/workspaces/current', changes));
