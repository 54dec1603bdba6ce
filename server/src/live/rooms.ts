/** Every socket of a person, whichever workspace it has joined. */
export const userRoom = (userId: string): string => `user:${userId}`;
export const signInRoom = (signInId: string): string => `sign-in:${signInId}`;
/** A person's sockets that have joined this workspace. There is no room for a whole workspace, by design. */
export const memberRoom = (workspaceId: string, userId: string): string => `member:${workspaceId}:${userId}`;
