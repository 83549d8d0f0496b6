import type { Router } from 'express';
import type { ServerContext } from '../../context';

export function registerTestsRoutes(_router: Router, _context: ServerContext): void {}
