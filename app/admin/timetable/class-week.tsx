import {
    createClashFinder,
    findBellSchedule,
    getWeekRotation,
    isForWholeClass,
    type SchoolTimetable,
    type SlotDetails,
    type Subject,
    type TimetableClash,
} from '@zvono/contract';
import { useDeferredValue, useState, type ReactNode } from 'react';
import Sheet from '@/components/layout/Sheet';
import { formatClashes } from '@/components/timetable/ClashList';
import { formatCell, listCellSlots, type GridCell } from '@/components/timetable/gridCells';
import SubjectTotals from '@/components/timetable/SubjectTotals';
import WeekGrid from '@/components/timetable/WeekGrid';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useToday } from '@/hooks/use-clock';
import { useI18n } from '@/src/i18n/context';
import { formatRoom } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';
import SlotForm from './slot-form';

type Props = {
    classId: string;
    timetable: SchoolTimetable;
    subjects: Subject[];
    weekdays: number[];
};

/** The list of a cell's parallel lessons, or the form for one slot; a new one without `slot`. */
type OpenSheet = { kind: 'list' | 'form'; cell: GridCell; slot?: SlotDetails };

type ClashingSlot = { slot: SlotDetails; clashes: TimetableClash[] };

function listClashingSlots(timetable: SchoolTimetable, classId: string): ClashingSlot[] {
    const findClashes = createClashFinder(timetable);
    return timetable.slots
        .filter((slot) => slot.classId === classId)
        .map((slot) => ({ slot, clashes: findClashes(slot) }))
        .filter(({ clashes }) => clashes.length > 0);
}

export default function ClassWeek({ classId, timetable, subjects, weekdays }: Props): ReactNode {
    const { t, language } = useI18n();
    const today = useToday();
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const closeSheet = (): void => setSheet(null);
    const editSlot = (slot: SlotDetails): void => setSheet({ kind: 'form', cell: slot, slot });

    const slots = timetable.slots.filter((slot) => slot.classId === classId);
    // The search for clashes reads the whole school's week, so the grid is drawn before it.
    const deferredTimetable = useDeferredValue<SchoolTimetable | null>(timetable, null);
    const clashingSlots = deferredTimetable ? listClashingSlots(deferredTimetable, classId) : [];

    function selectCell(cell: GridCell): void {
        const cellSlots = listCellSlots(slots, cell);
        if (cellSlots.length === 0) setSheet({ kind: 'form', cell });
        else if (cellSlots.length === 1 && isForWholeClass(cellSlots[0])) editSlot(cellSlots[0]);
        else setSheet({ kind: 'list', cell });
    }

    return (
        <>
            {slots.length === 0 ? (
                <Banner
                    tone="info"
                    icon="gesture-tap"
                    message={t('timetableSetup.editor.emptyHint')}
                />
            ) : null}
            <WeekGrid
                weekdays={weekdays}
                slots={slots}
                periods={
                    findBellSchedule(timetable, classId, getWeekRotation(today))?.periods ?? []
                }
                clashingSlotIds={clashingSlots.map(({ slot }) => slot.id)}
                onSelect={selectCell}
            />
            {clashingSlots.length > 0 ? (
                <Section title={t('timetableSetup.editor.clashes')}>
                    <ListCard>
                        {clashingSlots.map(({ slot, clashes }) => (
                            <ListRow
                                key={slot.id}
                                leading={<IconWell icon="alert-outline" tone="caution" />}
                                title={joinDetails(formatCell(t, language, slot), slot.subjectName)}
                                subtitle={formatClashes(t, clashes)}
                                onPress={() => editSlot(slot)}
                            />
                        ))}
                    </ListCard>
                </Section>
            ) : null}
            <SubjectTotals subjects={subjects} slots={slots} />

            {sheet?.kind === 'list' ? (
                <Sheet
                    title={formatCell(t, language, sheet.cell)}
                    onClose={closeSheet}
                    footer={
                        <Button
                            icon="plus"
                            label={t('timetableSetup.editor.addParallel')}
                            onPress={() => setSheet({ kind: 'form', cell: sheet.cell })}
                        />
                    }
                >
                    <ListCard>
                        {listCellSlots(slots, sheet.cell).map((slot) => (
                            <ListRow
                                key={slot.id}
                                leading={
                                    <IconWell
                                        tone="info"
                                        icon={
                                            slot.studentId
                                                ? 'account-outline'
                                                : 'account-multiple-outline'
                                        }
                                    />
                                }
                                title={joinDetails(slot.subjectName, slot.studentName)}
                                subtitle={joinDetails(
                                    slot.start,
                                    formatRoom(t, slot.room),
                                    slot.teacherName,
                                )}
                                onPress={() => editSlot(slot)}
                            />
                        ))}
                    </ListCard>
                </Sheet>
            ) : null}
            {sheet?.kind === 'form' ? (
                <SlotForm
                    classId={classId}
                    timetable={timetable}
                    subjects={subjects}
                    cell={sheet.cell}
                    slot={sheet.slot}
                    onClose={closeSheet}
                />
            ) : null}
        </>
    );
}
