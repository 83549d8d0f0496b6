import { useQuery } from '@tanstack/react-query';
import type { ServerInfo } from '@zvono/contract';
import { fetchServerInfo } from '@/src/services/accountApi';
import { useIsOffline } from '@/src/utils/useIsOffline';

const RECONNECT_INTERVAL_MS = 5000;

/** Works without a session. Undefined until the server has answered. */
export function useServerInfo(): ServerInfo | undefined {
    const isOffline = useIsOffline();
    return useQuery({
        queryKey: ['server-info'],
        queryFn: ({ signal }) => fetchServerInfo({ signal }),
        // A signed-out app has no socket, so this request detects that the server is back.
        refetchInterval: isOffline ? RECONNECT_INTERVAL_MS : false,
    }).data;
}
