export function setSetupDefaults(_api) {}
