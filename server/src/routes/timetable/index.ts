import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerBellScheduleRoutes } from './bellSchedules';
import { registerDayExceptionRoutes } from './dayExceptions';
import { registerLessonChangeRoutes } from './lessonChanges';
import { registerSlotRoutes } from './slots';
import { registerTimetableReadRoute } from './timetables';

export function registerTimetableRoutes(router: Router, context: ServerContext): void {
    registerBellScheduleRoutes(router, context);
    registerDayExceptionRoutes(router, context);
    registerLessonChangeRoutes(router, context);
    registerSlotRoutes(router, context);
    registerTimetableReadRoute(router, context);
}
