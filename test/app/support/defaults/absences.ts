export function setAbsencesDefaults(_api) {}
