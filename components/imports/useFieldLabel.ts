import { IMPORT_FIELD_LABELS, localizeText, type ImportField } from '@zvono/contract';
import { useFormat } from '@/src/i18n/useFormat';

export function useFieldLabel(): (field: ImportField) => string {
    const { language } = useFormat();
    return (field) => localizeText(IMPORT_FIELD_LABELS[field], language);
}
