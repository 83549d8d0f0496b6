import { GRADE_KIND_LABELS, GRADE_KINDS, localizeText, type GradeKind } from '@zvono/contract';
import type { Option } from '@/components/ui/option';
import { useFormat } from '@/src/i18n/useFormat';

export function useGradeKindOptions(): Option<GradeKind>[] {
    const { language } = useFormat();
    return GRADE_KINDS.map((kind) => ({
        value: kind,
        label: localizeText(GRADE_KIND_LABELS[kind], language),
    }));
}
