export function setGradesDefaults(_api) {}
