import { getLessonsOnDate, type Absence, type Timetable } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { formatTimes } from '@/src/utils/lessonText';
import IconWell from '../ui/IconWell';
import ListRow from '../ui/ListRow';
import Pill from '../ui/Pill';
import { ABSENCE_TONES } from './absenceTones';

type Props = {
    absence: Absence;
    hasExcuse: boolean;
    /** Gives the lesson's times. Without it, or for a lesson outside it, the row names the lesson. */
    timetable?: Timetable;
    onPress?: () => void;
};

export default function AbsenceRow({ absence, hasExcuse, timetable, onPress }: Props): ReactNode {
    const { t } = useI18n();
    const { date, lessonNo, subjectId, subjectName, status } = absence;
    const lesson =
        timetable &&
        getLessonsOnDate(timetable, date).find(
            (candidate) => candidate.lessonNo === lessonNo && candidate.subjectId === subjectId,
        );
    const lessonLabel = lesson ? formatTimes(lesson) : t('timetable.lessonNo', { lessonNo });
    return (
        <ListRow
            title={subjectName}
            subtitle={hasExcuse ? t('absences.excuseSent') : lessonLabel}
            leading={<IconWell text={lessonNo} />}
            trailing={<Pill tone={ABSENCE_TONES[status]} label={t(`absences.status.${status}`)} />}
            onPress={onPress}
        />
    );
}
