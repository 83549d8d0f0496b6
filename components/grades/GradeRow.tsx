import { GRADE_KIND_LABELS, localizeText, type SubjectGrade } from '@zvono/contract';
import type { ReactNode } from 'react';
import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import GradeWell from './GradeWell';

type Props = {
    grade: SubjectGrade;
    teacherName?: string;
    trailing?: ReactNode;
    onPress?: () => void;
};

export default function GradeRow({ grade, teacherName, ...row }: Props): ReactNode {
    const { language, formatDate } = useI18n();
    return (
        <ListRow
            {...row}
            leading={<GradeWell value={grade.value} />}
            title={localizeText(GRADE_KIND_LABELS[grade.kind], language)}
            subtitle={joinDetails(formatDate(grade.date), teacherName)}
        >
            {grade.note ? <AppText variant="caption">{grade.note}</AppText> : null}
        </ListRow>
    );
}
