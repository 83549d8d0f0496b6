import type { Router } from 'express';
import type { ServerContext } from '../../context';

export function registerReadingRoutes(_router: Router, _context: ServerContext): void {}
