import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerInviteCodeRoutes } from './inviteCodes';
import { registerInviteeRoutes } from './invitees';
import { registerLoginLinkRoutes } from './loginLinks';
import { registerStaffContactRoutes } from './staffContacts';

export function registerInvitesRoutes(router: Router, context: ServerContext): void {
    registerInviteCodeRoutes(router, context);
    registerInviteeRoutes(router, context);
    registerLoginLinkRoutes(router, context);
    registerStaffContactRoutes(router, context);
}
