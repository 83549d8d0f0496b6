import type { Router } from 'express';
import type { ServerContext } from '../../context';

export function registerMessagesRoutes(_router: Router, _context: ServerContext): void {}
