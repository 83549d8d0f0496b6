import type { Router } from 'express';
import type { ServerContext } from '../../context';

export function registerNewsRoutes(_router: Router, _context: ServerContext): void {}
