import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerProfileRoutes } from './account';
import { createAttemptLimiter } from './attemptLimiter';
import { registerEmailAddressRoutes } from './emailAddress';
import { registerPasswordRoutes } from './passwordChanges';
import { registerRedemptionRoutes } from './redemption';
import { registerSignInRoutes } from './signIn';

export function registerAccountsRoutes(router: Router, serverContext: ServerContext): void {
    const attemptLimiter = createAttemptLimiter(serverContext.ownerPool);
    const context = { ...serverContext, attemptLimiter };
    registerSignInRoutes(router, context);
    registerRedemptionRoutes(router, context);
    registerPasswordRoutes(router, context);
    registerEmailAddressRoutes(router, context);
    registerProfileRoutes(router, context);
}
