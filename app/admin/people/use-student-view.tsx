import { formatSurnameFirst, type Student } from '@zvono/contract';
import type { ReactNode } from 'react';
import type { RecordView } from '@/components/layout/RecordRow';
import Avatar from '@/components/ui/Avatar';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';

export function useStudentView(): RecordView<Student> {
    const { t, formatDate } = useI18n();

    function renderClassPill({ className }: Student): ReactNode {
        return (
            <Pill
                tone={className ? 'gold' : 'neutral'}
                label={className ?? t('setup.students.notEnrolled')}
            />
        );
    }

    return {
        columns: [
            { title: t('common.student'), flex: 1.6, renderCell: formatSurnameFirst },
            { title: t('common.class'), flex: 0.8, renderCell: renderClassPill },
            { title: t('setup.students.studentNo'), renderCell: (student) => student.studentNo },
            {
                title: t('common.birthDate'),
                renderCell: (student) => formatDate(student.birthDate, 'numeric'),
            },
            {
                title: t('setup.students.programme'),
                flex: 1.4,
                renderCell: (student) => student.programme,
            },
        ],
        describeItem: (student) => ({
            title: formatSurnameFirst(student),
            subtitle: joinDetails(student.studentNo, student.programme),
            leading: <Avatar name={student.fullName} />,
            trailing: renderClassPill(student),
        }),
        onPress: ({ id }) => openScreen('StudentDetail', { studentId: id }),
    };
}
