import type { Router } from 'express';
import type { ServerContext } from '../../context';

export function registerTimetableRoutes(_router: Router, _context: ServerContext): void {}
