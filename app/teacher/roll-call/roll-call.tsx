import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import AppText from '@/components/ui/AppText';
import { useToday } from '@/hooks/use-clock';
import { useRollSheet } from '@/hooks/use-roll-calls';
import { useI18n } from '@/src/i18n/context';
import { goBack, useScreenParams } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';
import PageFrame from '../../shell/page-frame';
import UnsavedChangesGuard from '../../shell/unsaved-changes-guard';
import RollCallForm from './roll-call-form';

/** Reads nothing but the roll sheet, so it also serves a substitute. */
export default function RollCallScreen(): ReactNode {
    const { t, formatDay } = useI18n();
    const today = useToday();
    const { subjectId, date, lessonNo, studentId } = useScreenParams<'RollCall'>();
    const lesson = { subjectId, date, lessonNo: Number(lessonNo), studentId };
    const sheet = useRollSheet(lesson).data;
    const isFocused = useIsFocused();
    const [isDirty, setIsDirty] = useState(false);
    const [isSaved, setIsSaved] = useState(false);

    // In an effect, because the guard blocks going back until it has rendered without changes.
    useEffect(() => {
        if (isSaved && !isDirty && isFocused) goBack();
    }, [isSaved, isDirty, isFocused]);

    const toolbar = (
        <AppText variant="strong" color="muted" align="center">
            {joinDetails(
                formatDay(date, today, 'longWithWeekday'),
                t('timetable.lessonNo', { lessonNo }),
            )}
        </AppText>
    );
    return (
        <PageFrame
            wide
            title={t('absences.roll.title')}
            eyebrow={sheet && joinDetails(sheet.className, sheet.subjectName)}
            toolbar={toolbar}
        >
            <UnsavedChangesGuard hasChanges={isDirty} />
            <RollCallForm
                key={JSON.stringify(lesson)}
                lesson={lesson}
                onDirtyChange={setIsDirty}
                onSaved={() => setIsSaved(true)}
            />
        </PageFrame>
    );
}
