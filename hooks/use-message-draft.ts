import { useEffect, useState } from 'react';
import { accountStorage } from '@/src/services/accountStorage';
import { reportError } from '@/src/services/crashReports';

/** The unsent text of a conversation, kept on the device. */
export function useMessageDraft(conversationId: string): [string, (text: string) => void] {
    const storageKey = `draft.${conversationId}`;
    const [draft, setDraft] = useState('');

    useEffect(() => {
        accountStorage
            .getItem(storageKey)
            .then((stored) => setDraft((typed) => typed || (stored ?? '')), reportError);
    }, [storageKey]);

    function saveDraft(text: string): void {
        setDraft(text);
        const write = text
            ? accountStorage.setItem(storageKey, text)
            : accountStorage.removeItem(storageKey);
        write.catch(reportError);
    }

    return [draft, saveDraft];
}
