import { useNavigation } from '@react-navigation/native';
import { capitalizeText, findExcuse, type Absence, type Excuse } from '@zvono/contract';
import { useEffect, type ReactNode } from 'react';
import AbsenceRow from '@/components/absences/AbsenceRow';
import Sheet from '@/components/layout/Sheet';
import AppText from '@/components/ui/AppText';
import { useI18n } from '@/src/i18n/context';
import ExcuseNote from '../../inbox/messages/excuse-note';

type Props = { absence: Absence; excuses: Excuse[]; action: ReactNode; onClose: () => void };

export default function AbsenceSheet({ absence, excuses, action, onClose }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const excuse = findExcuse(excuses, absence);

    // The note links to its conversation, which the sheet would otherwise cover.
    const navigation = useNavigation();
    useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

    return (
        <Sheet
            title={capitalizeText(formatDate(absence.date, 'longWithWeekday'))}
            footer={action}
            onClose={onClose}
        >
            <AbsenceRow absence={absence} hasExcuse={excuse !== undefined} />
            <AppText color="muted">{t(`absences.statusHints.${absence.status}`)}</AppText>
            {excuse ? <ExcuseNote excuse={excuse} /> : null}
        </Sheet>
    );
}
