import { useFocusEffect } from '@react-navigation/native';
import type { Attendance } from '@staff-messaging/contract/attendance';
import { useCallback, useState } from 'react';
import { useWorkspaceSession } from '../auth/contexts';
import { attend } from '../state/attendance';

/** The colleagues in the conversation, once for each of their phones. They see this person while the screen has focus. */
export function useAttendance(conversationId: string): Attendance[] {
  const workspace = useWorkspaceSession();
  const [colleagues, setColleagues] = useState<Attendance[]>([]);
  useFocusEffect(
    useCallback(() => attend(workspace, conversationId, setColleagues), [workspace, conversationId]),
  );
  return colleagues;
}
