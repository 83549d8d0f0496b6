import { capitalizeText, type AbsenceGroup } from '@zvono/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useFormat } from '@/src/i18n/useFormat';
import { joinDetails } from '@/src/utils/text';
import Row from '../layout/Row';
import CheckRow from '../ui/CheckRow';
import ListRow from '../ui/ListRow';
import LessonToggle from './LessonToggle';

type Props = {
    day: AbsenceGroup;
    selectedIds: string[];
    /** Without it the day is read-only. */
    onSelectionChange?: (selectedIds: string[]) => void;
};

export default function PendingDay({ day, selectedIds, onSelectionChange }: Props): ReactNode {
    const { formatDate } = useFormat();
    const title = capitalizeText(formatDate(day.key, 'longWithWeekday'));
    const dayIds = day.absences.map(({ id }) => id);

    function areSelected(ids: string[]): boolean {
        return ids.every((id) => selectedIds.includes(id));
    }

    function toggleIds(ids: string[]): void {
        const otherIds = selectedIds.filter((id) => !ids.includes(id));
        onSelectionChange?.(areSelected(ids) ? otherIds : [...otherIds, ...ids]);
    }

    if (!onSelectionChange) {
        const lessons = day.absences.map(
            ({ lessonNo, subjectName }) => `${lessonNo}. ${subjectName}`,
        );
        return <ListRow title={title} subtitle={joinDetails(...lessons)} />;
    }
    return (
        <View>
            <Divider bold />
            <CheckRow
                title={title}
                checked={areSelected(dayIds)}
                onPress={() => toggleIds(dayIds)}
            />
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
        </View>
    );
}
