import type { Absence } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import IconWell from '../ui/IconWell';
import ListRow from '../ui/ListRow';
import Pill from '../ui/Pill';
import { ABSENCE_TONES } from './absenceTones';

type Props = { absence: Absence; hasExcuse: boolean; onPress?: () => void };

export default function AbsenceRow({ absence, hasExcuse, onPress }: Props): ReactNode {
    const { t } = useTranslation();
    const { lessonNo, subjectName, status } = absence;
    return (
        <ListRow
            title={subjectName}
            subtitle={hasExcuse ? t('absences.excuseSent') : t('timetable.lessonNo', { lessonNo })}
            leading={<IconWell text={lessonNo} />}
            trailing={<Pill tone={ABSENCE_TONES[status]} label={t(`absences.status.${status}`)} />}
            onPress={onPress}
        />
    );
}
