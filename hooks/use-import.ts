import { Refusal, type ImportKind, type ImportPreview, type ImportQuery } from '@zvono/contract';
import { useState } from 'react';
import { ApiError, convertToApiError } from '@/src/services/apiError';
import type { LocalFile } from '@/src/services/fileTransfer';
import { pickImportFile } from '@/src/services/importPicker';
import { uploadImport } from '@/src/services/importsApi';
import { invalidateResources } from '@/src/state/queryClient';

const IMPORTED_RESOURCES = [
    'students',
    'staff',
    'classes',
    'subjects',
    'timetable-slots',
    'guardian-contacts',
    'staff-contacts',
];

type ReaderOptions = Pick<ImportQuery, 'sheetIndex' | 'fields'>;

/** `preview` is always the server's answer for exactly this `file` and these `options`. */
export type ImportDraft = { file: LocalFile; options: ReaderOptions; preview: ImportPreview };

export type ImportFlow = {
    draft?: ImportDraft;
    /** Set while a request runs. `uploadedFraction` goes from 0 to 1. */
    progress?: { uploadedFraction: number; isSaving: boolean };
    errorMessage?: string;
    chooseFile: () => Promise<void>;
    changeOptions: (options: ReaderOptions) => Promise<void>;
    saveDraft: () => Promise<void>;
};

export function useImport(kind: ImportKind, yearId: string): ImportFlow {
    const [draft, setDraft] = useState<ImportDraft>();
    const [progress, setProgress] = useState<ImportFlow['progress']>();
    const [errorMessage, setErrorMessage] = useState<string>();

    // axios throttles progress events, so the last one can arrive after the response.
    function reportProgress(uploadedFraction = 0): void {
        setProgress((current) => current && { ...current, uploadedFraction });
    }

    async function sendFile(
        file: LocalFile,
        options: ReaderOptions,
        commit = false,
    ): Promise<void> {
        setErrorMessage(undefined);
        setProgress({ uploadedFraction: 0, isSaving: commit });
        try {
            const preview = await uploadImport(
                kind,
                file,
                { ...options, yearId, commit },
                { onUploadProgress: (event) => reportProgress(event.progress) },
            );
            if (commit) await invalidateResources(IMPORTED_RESOURCES);
            setDraft({ file, options, preview });
        } catch (error) {
            // A browser cannot read a picked file once it has been edited, which is not an ApiError.
            const cause = error instanceof ApiError ? error : new Refusal('import_file_changed');
            setErrorMessage(convertToApiError(cause).message);
        }
        setProgress(undefined);
    }

    return {
        draft,
        progress,
        errorMessage,
        async chooseFile() {
            const file = await pickImportFile();
            if (!file) return;
            setDraft(undefined);
            await sendFile(file, {});
        },
        async changeOptions(options) {
            if (draft && !progress) await sendFile(draft.file, options);
        },
        async saveDraft() {
            if (draft) await sendFile(draft.file, draft.options, true);
        },
    };
}
