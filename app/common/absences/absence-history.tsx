import { useState, type ComponentProps, type ReactNode } from 'react';
import AbsenceOverview from '@/components/absences/AbsenceOverview';
import AbsenceSheet from './absence-sheet';

type Props = Omit<ComponentProps<typeof AbsenceOverview>, 'onOpen'>;

/** The overview, and the sheet that a tap on one of its absences opens. */
export default function AbsenceHistory(props: Props): ReactNode {
    const { absences, excuses, renderAction } = props;
    const [openAbsenceId, setOpenAbsenceId] = useState<string>();
    const openAbsence = absences.find(({ id }) => id === openAbsenceId);
    return (
        <>
            <AbsenceOverview {...props} onOpen={({ id }) => setOpenAbsenceId(id)} />
            {openAbsence ? (
                <AbsenceSheet
                    absence={openAbsence}
                    excuses={excuses}
                    action={renderAction([openAbsence])}
                    onClose={() => setOpenAbsenceId(undefined)}
                />
            ) : null}
        </>
    );
}
