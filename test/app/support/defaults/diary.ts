export function setDiaryDefaults(_api) {}
