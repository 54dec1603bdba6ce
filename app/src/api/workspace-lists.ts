import type { ChannelRow } from '@staff-messaging/contract/channels';
import type { WorkspaceList } from '@staff-messaging/contract/events';
import type { Label } from '@staff-messaging/contract/labels';
import type { QuickReply } from '@staff-messaging/contract/quick-replies';
import type { Template } from '@staff-messaging/contract/templates';
import type { PhoneNumber, Team, Teammate } from '@staff-messaging/contract/workspaces';
import type { Http } from './http';
import { getWholeList } from './pages';

export interface WorkspaceListItems {
  labels: Label;
  quickReplies: QuickReply;
  templates: Template;
  teammates: Teammate;
  teams: Team;
  channels: ChannelRow;
  numbers: PhoneNumber;
}

export function getWorkspaceList<List extends WorkspaceList>(
  http: Http,
  workspaceId: string,
  list: List,
): Promise<WorkspaceListItems[List][]> {
  return getWholeList(http, list === 'quickReplies' ? '/quick-replies' : `/${list}`, { workspaceId });
}
