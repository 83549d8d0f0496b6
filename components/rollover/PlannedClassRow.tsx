import { groupBy, type PlannedClass } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/src/utils/text';
import IconWell from '../ui/IconWell';
import ListRow from '../ui/ListRow';
import DecisionPill from './DecisionPill';

type Props = { plannedClass: PlannedClass; showsDecision: boolean; onPress: () => void };

export default function PlannedClassRow({
    plannedClass,
    showsDecision,
    onPress,
}: Props): ReactNode {
    const { t } = useTranslation();
    const { name, decision, students } = plannedClass;
    const exceptionCounts = [...groupBy(students, (student) => student.decision.outcome)]
        .filter(([outcome]) => outcome !== decision.outcome)
        .map(([outcome, group]) => `${t(`rollover.outcomes.${outcome}`)}: ${group.length}`);
    return (
        <ListRow
            leading={<IconWell icon="account-group-outline" />}
            title={name}
            subtitle={joinDetails(
                t('common.studentCount', { count: students.length }),
                ...exceptionCounts,
            )}
            trailing={showsDecision ? <DecisionPill decision={decision} /> : null}
            onPress={onPress}
        />
    );
}
