/** Mathematics as Monday's lesson 1, in the shape of `Timetable.slots`. */
export function buildSlot(overrides = {}) {
    return {
        id: 'slot',
        classId: 'class',
        className: 'II-3',
        weekday: 1,
        lessonNo: 1,
        start: '08:00',
        end: '08:45',
        room: '12',
        subjectId: 'subject',
        subjectName: 'Mathematics',
        wholeClass: true,
        teacherId: 'teacher',
        teacherName: 'Marko Savić',
        studentId: null,
        studentName: null,
        ...overrides,
    };
}

export function buildLessonChange(overrides) {
    return {
        id: 'change',
        slotId: 'slot',
        cancelled: false,
        room: '',
        substituteId: null,
        substituteName: null,
        note: '',
        ...overrides,
    };
}

export function buildEmptyTimetable(year) {
    return {
        year,
        teacherId: null,
        slots: [],
        bellSchedules: [],
        shifts: [],
        exceptions: [],
        changes: [],
        groupMembers: [],
    };
}
