export function setRecordsDefaults(_api) {}
