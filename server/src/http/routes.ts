import { membershipCountRoutes } from '../live/routes';
import type { Routes } from './api';

/** No bearer token: each of these checks a password, code, signature or link of its own. */
export const publicRoutes: Routes[] = [];

export const staffRoutes: Routes[] = [membershipCountRoutes];

export const adminRoutes: Routes[] = [];
