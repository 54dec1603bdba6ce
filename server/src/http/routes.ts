import { attachmentRoutes, mediaLinkRoutes } from '../attachments/routes';
import { adminAuditRoutes } from '../audit/routes';
import { deviceRoutes } from '../auth/device-routes';
import { signInRoutes } from '../auth/routes';
import { channelHookRoutes } from '../bridge/routes';
import { numberHookRoutes } from '../calls/hook-routes';
import { callControlRoutes, callRoutes } from '../calls/routes';
import { channelAdminRoutes } from '../channels/admin-routes';
import { channelLifetimeRoutes } from '../channels/lifetime-routes';
import { channelListRoutes } from '../channels/list-routes';
import { adminNumberRoutes } from '../channels/number-routes';
import { adminTemplateRoutes } from '../channels/template-routes';
import { contactFileRoutes } from '../contacts/file-routes';
import { contactBookRoutes, oneContactRoutes } from '../contacts/routes';
import { tagRoutes } from '../contacts/tag-routes';
import { conversationRoutes } from '../conversations/routes';
import { failedDeliveryRoutes } from '../delivery/admin-routes';
import { labelRoutes } from '../labels/routes';
import { membershipCountRoutes } from '../live/routes';
import { mailboxAdminRoutes } from '../mailbox/admin-routes';
import { messageRoutes } from '../messages/routes';
import { metricsRoutes } from '../metrics/routes';
import { quickReplyRoutes } from '../quick-replies/routes';
import { adminUserRoutes, profileRoutes } from '../users/routes';
import { webChatAdminRoutes } from '../web-chat/admin-routes';
import { visitorRoutes } from '../web-chat/routes';
import { adminTeamRoutes, adminWorkspaceRoutes } from '../workspaces/admin-routes';
import { teamRoutes } from '../workspaces/routes';
import type { Routes } from './api';

/** No bearer token: each of these checks a password, code, signature or link of its own. */
export const publicRoutes: Routes[] = [
  signInRoutes,
  channelHookRoutes,
  numberHookRoutes,
  mediaLinkRoutes,
  visitorRoutes,
];

export const staffRoutes: Routes[] = [
  profileRoutes,
  deviceRoutes,
  teamRoutes,
  attachmentRoutes,
  membershipCountRoutes,
  callRoutes,
  callControlRoutes,
  channelListRoutes,
  contactBookRoutes,
  oneContactRoutes,
  contactFileRoutes,
  tagRoutes,
  labelRoutes,
  quickReplyRoutes,
  conversationRoutes,
  messageRoutes,
];

export const adminRoutes: Routes[] = [
  adminWorkspaceRoutes,
  adminTeamRoutes,
  adminUserRoutes,
  adminAuditRoutes,
  metricsRoutes,
  channelAdminRoutes,
  mailboxAdminRoutes,
  webChatAdminRoutes,
  channelLifetimeRoutes,
  adminTemplateRoutes,
  adminNumberRoutes,
  failedDeliveryRoutes,
];
