import { useState } from 'react';

type AsyncAction = { run: () => void; isPending: boolean };

/** Tracks an event handler that may return a promise, and passes its rejection to `onError`. */
export function useAsyncAction(
    action: () => unknown,
    onError: (error: unknown) => void,
): AsyncAction {
    const [isPending, setIsPending] = useState(false);

    function run(): void {
        if (isPending) return;
        const result = action();
        if (!(result instanceof Promise)) return;
        setIsPending(true);
        result.catch(onError).finally(() => setIsPending(false));
    }

    return { run, isPending };
}
