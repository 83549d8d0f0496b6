export function setTimetableDefaults(_api) {}
