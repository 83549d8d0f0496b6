export function setAccountsDefaults(_api) {}
