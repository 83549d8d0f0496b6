import type { Router } from 'express';
import type { ServerContext } from '../../context';

export function registerFilesRoutes(_router: Router, _context: ServerContext): void {}
