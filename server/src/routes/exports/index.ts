import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerClassOverviewExport } from './classOverview';
import { registerYearExports } from './yearExports';

export function registerExportsRoutes(router: Router, context: ServerContext): void {
    registerClassOverviewExport(router, context);
    registerYearExports(router, context);
}
