import { capitalizeText, type AbsenceGroup } from '@zvono/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Divider from '@/components/ui/Divider';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import Row from '../layout/Row';
import CheckRow from '../ui/CheckRow';
import ListRow from '../ui/ListRow';
import LessonToggle from './LessonToggle';

type Props = {
    day: AbsenceGroup;
    selectedIds: string[];
    /** False shows the lessons as text, and only the whole day can be selected. */
    hasLessonToggles: boolean;
    /** Without it the day is read-only. */
    onSelectionChange?: (selectedIds: string[]) => void;
};

export default function PendingDay({
    day,
    selectedIds,
    hasLessonToggles,
    onSelectionChange,
}: Props): ReactNode {
    const { formatDate } = useI18n();
    const title = capitalizeText(formatDate(day.key, 'longWithWeekday'));
    const dayIds = day.absences.map(({ id }) => id);

    function areSelected(ids: string[]): boolean {
        return ids.every((id) => selectedIds.includes(id));
    }

    function toggleIds(ids: string[]): void {
        const otherIds = selectedIds.filter((id) => !ids.includes(id));
        onSelectionChange?.(areSelected(ids) ? otherIds : [...otherIds, ...ids]);
    }

    const lessonSummary = joinDetails(
        ...day.absences.map(({ lessonNo, subjectName }) => `${lessonNo}.\u00a0${subjectName}`),
    );
    if (!onSelectionChange) return <ListRow title={title} subtitle={lessonSummary} />;
    return (
        <View>
            <Divider />
            <CheckRow
                title={title}
                subtitle={hasLessonToggles ? undefined : lessonSummary}
                checked={areSelected(dayIds)}
                onPress={() => toggleIds(dayIds)}
            />
            {hasLessonToggles ? (
                <Row wrap>
                    {day.absences.map((absence) => (
                        <LessonToggle
                            key={absence.id}
                            absence={absence}
                            checked={areSelected([absence.id])}
                            onPress={() => toggleIds([absence.id])}
                        />
                    ))}
                </Row>
            ) : null}
        </View>
    );
}
