import type { Subject } from '@zvono/contract';
import type { ReactNode } from 'react';
import NoSubjectsState from '@/components/school/NoSubjectsState';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import SplitListCard from '@/components/ui/SplitListCard';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';

type Props = { subjects: Subject[] };

export default function SubjectList({ subjects }: Props): ReactNode {
    const { t } = useI18n();
    if (subjects.length === 0) return <NoSubjectsState />;
    return (
        <SplitListCard initialRowCount={9}>
            {subjects.map(({ id, name, teacherName, wholeClass }) => (
                <ListRow
                    key={id}
                    leading={
                        <IconWell
                            icon={wholeClass ? 'notebook-outline' : 'account-multiple-outline'}
                        />
                    }
                    title={name}
                    subtitle={joinDetails(
                        teacherName ?? t('common.noTeacher'),
                        !wholeClass && t('classBook.group'),
                    )}
                    onPress={() => openScreen('SubjectBook', { subjectId: id })}
                />
            ))}
        </SplitListCard>
    );
}
