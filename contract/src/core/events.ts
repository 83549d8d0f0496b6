export type SocketFrame = { type: string; [field: string]: unknown };

/** The resource that changes when a login gains or loses access to records. */
export const ACCESS_RESOURCE = 'access';

export const SOCKET_CLOSE_UNAUTHORIZED = 4401;
