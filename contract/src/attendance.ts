import { z } from 'zod';
import { id } from './common';

/** What a person is doing in a conversation. Nothing stores it: it is repeated, and forgotten when it stops. */
export const attendanceReport = z.object({
  conversationId: id,
  activity: z.enum(['viewing', 'replying', 'left']),
  /** Asks those who are already there to report at once. */
  arriving: z.boolean(),
});
export type AttendanceReport = z.infer<typeof attendanceReport>;

export interface Attendance extends AttendanceReport {
  workspaceId: string;
  userId: string;
  displayName: string;
  /** Tells one person's phones apart, so that leaving on one does not hide them on the other. */
  deviceKey: string;
}
