import { attachmentRoutes, mediaLinkRoutes } from '../attachments/routes';
import { membershipCountRoutes } from '../live/routes';
import type { Routes } from './api';

/** No bearer token: each of these checks a password, code, signature or link of its own. */
export const publicRoutes: Routes[] = [mediaLinkRoutes];

export const staffRoutes: Routes[] = [attachmentRoutes, membershipCountRoutes];

export const adminRoutes: Routes[] = [];
