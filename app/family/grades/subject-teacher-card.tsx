import type { ReactNode } from 'react';
import Avatar from '@/components/ui/Avatar';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

type Props = { staffId: string; teacherName: string; subjectName: string };

export default function SubjectTeacherCard({
    staffId,
    teacherName,
    subjectName,
}: Props): ReactNode {
    const { t } = useI18n();
    return (
        <ListCard>
            <ListRow
                leading={<Avatar name={teacherName} />}
                title={t('grades.messageTeacher')}
                subtitle={teacherName}
                onPress={() => openScreen('NewMessage', { staffId, subject: subjectName })}
            />
        </ListCard>
    );
}
