import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerClassRoutes } from './classes';
import { registerStaffRoutes } from './staff';
import { registerStudentRoutes } from './students';
import { registerSubjectRoutes } from './subjects';
import { registerYearRoutes } from './years';

export function registerSchoolRoutes(router: Router, context: ServerContext): void {
    registerClassRoutes(router, context);
    registerStaffRoutes(router, context);
    registerStudentRoutes(router, context);
    registerSubjectRoutes(router, context);
    registerYearRoutes(router, context);
}
