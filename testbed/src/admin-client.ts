import type { ChannelRow } from '@staff-messaging/contract/channels';
import type { Role } from '@staff-messaging/contract/roles';
import type { Template } from '@staff-messaging/contract/templates';
import type { PhoneNumber, Team, Workspace } from '@staff-messaging/contract/workspaces';
import { ApiClient } from './api-client';

export type WorkspaceFields = Omit<Workspace, 'id' | 'partnersSeeAllContacts'> & {
  partnersSeeAllContacts?: boolean;
};

interface MembershipFields {
  userId: string;
  workspaceId: string;
  role: Role;
  teamIds?: string[];
  active?: boolean;
}

export class AdminClient extends ApiClient {
  constructor(serverUrl: string, adminToken: string) {
    super(serverUrl, async () => adminToken);
  }

  createWorkspace(fields: WorkspaceFields): Promise<Workspace> {
    return this.post('/admin/workspaces', fields);
  }

  createUser(fields: { email: string; displayName: string; password?: string }): Promise<{ id: string }> {
    return this.post('/admin/users', fields);
  }

  async changeUser(userId: string, change: { disabled?: boolean; password?: string }): Promise<void> {
    await this.patch(`/admin/users/${userId}`, change);
  }

  createTeam(fields: Omit<Team, 'id'>): Promise<Team> {
    return this.post('/admin/teams', fields);
  }

  async setMembership(fields: MembershipFields): Promise<void> {
    await this.put('/admin/memberships', { teamIds: [], active: true, ...fields });
  }

  createChannel(
    fields: Omit<ChannelRow, 'id'> & { bridgeUrl: string },
  ): Promise<ChannelRow & { secret: string }> {
    return this.post('/admin/channels', fields);
  }

  createTemplate(fields: Omit<Template, 'id'>): Promise<Template> {
    return this.post('/admin/templates', fields);
  }

  createNumber(
    fields: Omit<PhoneNumber, 'id'> & { bridgeUrl?: string },
  ): Promise<PhoneNumber & { secret?: string }> {
    return this.post('/admin/numbers', fields);
  }
}
