import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerClassGradesRoutes } from './classGrades';
import { registerFinalGradeRoutes } from './finalGrades';
import { registerGradeBookRoutes } from './gradeBook';
import { registerGradeRowRoutes } from './gradeRows';
import { registerStudentGradesRoutes } from './studentGrades';

export function registerGradesRoutes(router: Router, context: ServerContext): void {
    registerClassGradesRoutes(router, context);
    registerFinalGradeRoutes(router, context);
    registerGradeBookRoutes(router, context);
    registerGradeRowRoutes(router, context);
    registerStudentGradesRoutes(router, context);
}
