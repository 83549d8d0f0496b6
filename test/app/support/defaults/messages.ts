export function setMessagesDefaults(_api) {}
