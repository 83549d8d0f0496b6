import { IMPORT_FIELD_LABELS, localizeText, type ImportField } from '@zvono/contract';
import { useI18n } from '@/src/i18n/context';

export function useFieldLabel(): (field: ImportField) => string {
    const { language } = useI18n();
    return (field) => localizeText(IMPORT_FIELD_LABELS[field], language);
}
