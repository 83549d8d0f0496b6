export function setAbsencesDefaults(api) {
    api.setHandler('GET /attendance', () => ({ absentStudentCount: 0 }));
    api.setHandler('GET /push-status', () => ({ hasGateway: false }));
}
