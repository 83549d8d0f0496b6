import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerAbsenceRecordRoutes } from './absences';
import { registerRollCallRoutes } from './rollCalls';

export function registerAbsencesRoutes(router: Router, context: ServerContext): void {
    registerAbsenceRecordRoutes(router, context);
    registerRollCallRoutes(router, context);
}
