export const STATUS_LABELS = { pending: 'Pending', active: 'Active', completed: 'Completed' };
export const ROLE_LABELS = { admin: 'Admin', editor: 'Editor', viewer: 'Viewer' };
export const OUTCOME_LABELS = { done: 'Done', issue: 'Issue found', no_access: 'No access' };
