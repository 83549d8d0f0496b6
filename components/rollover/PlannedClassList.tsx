import { groupBy, type PlannedClass } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import RecordCard from '../layout/RecordCard';
import type { RecordView } from '../layout/RecordRow';
import IconWell from '../ui/IconWell';
import DecisionPill from './DecisionPill';

type Props = {
    classes: PlannedClass[];
    showsDecisions: boolean;
    onSelect: (plannedClass: PlannedClass) => void;
};

export default function PlannedClassList({ classes, showsDecisions, onSelect }: Props): ReactNode {
    const { t } = useI18n();

    function formatExceptions({ decision, students }: PlannedClass): string {
        const counts = [...groupBy(students, (student) => student.decision.outcome)]
            .filter(([outcome]) => outcome !== decision.outcome)
            .map(([outcome, group]) => `${t(`rollover.outcomes.${outcome}`)}: ${group.length}`);
        return joinDetails(...counts);
    }

    const decisionColumn = {
        title: t('rollover.nextYear'),
        renderCell: ({ decision }: PlannedClass) => <DecisionPill decision={decision} />,
    };
    const view: RecordView<PlannedClass> = {
        columns: [
            { title: t('common.class'), renderCell: ({ name }) => name },
            { title: t('setup.students.title'), renderCell: ({ students }) => students.length },
            ...(showsDecisions ? [decisionColumn] : []),
            {
                title: t('rollover.exceptions'),
                flex: 2,
                renderCell: (plannedClass) => formatExceptions(plannedClass) || '–',
            },
        ],
        describeItem: (plannedClass) => ({
            leading: <IconWell icon="account-group-outline" />,
            title: plannedClass.name,
            subtitle: joinDetails(
                t('common.studentCount', { count: plannedClass.students.length }),
                formatExceptions(plannedClass),
            ),
            trailing: showsDecisions ? <DecisionPill decision={plannedClass.decision} /> : null,
        }),
        onPress: onSelect,
    };
    return <RecordCard view={view} items={classes} initialRowCount={7} />;
}
