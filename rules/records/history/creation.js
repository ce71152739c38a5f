/** A task's history begins with its creation, which the task itself records. `entries` are the later ones, oldest first. */
export const creationEntry = (task, entries) => {
  const firstMove = entries.find((entry) => entry.action === 'assigned');
  return {
    id: task.id,
    workspaceId: task.workspaceId,
    taskId: task.id,
    action: 'created',
    actorId: task.createdBy,
    at: task.createdAt,
    to: firstMove ? firstMove.from : task.assigneeId,
  };
};
