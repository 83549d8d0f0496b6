import {
    GRADE_KIND_LABELS,
    MAX_GRADE_NOTE_LENGTH,
    type GradeDetails,
    type SchoolYear,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import DateChip from '@/components/forms/DateChip';
import FieldFrame from '@/components/forms/FieldFrame';
import { listLabelOptions } from '@/components/forms/options';
import SelectChip from '@/components/forms/SelectChip';
import TextBox from '@/components/forms/TextBox';
import Row from '@/components/layout/Row';
import Chip from '@/components/ui/Chip';
import { useToday } from '@/hooks/use-clock';
import { useI18n } from '@/src/i18n/context';

/** What the grades of one pass through the class have in common. */
export type Assessment = Omit<GradeDetails, 'value'>;

type Props = {
    year: SchoolYear;
    value: Assessment;
    onChange: (changes: Partial<Assessment>) => void;
};

export default function AssessmentChips({ year, value, onChange }: Props): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const kindOptions = listLabelOptions(GRADE_KIND_LABELS, useI18n().language);
    const [isNoteShown, setIsNoteShown] = useState(false);
    return (
        <>
            <Row wrap>
                <SelectChip
                    label={t('common.kind')}
                    options={kindOptions}
                    value={value.kind}
                    onChange={(kind) => onChange({ kind })}
                />
                <DateChip
                    value={value.date}
                    today={today}
                    minDate={year.startDate}
                    maxDate={today}
                    onChange={(date) => onChange({ date })}
                />
                {isNoteShown ? null : (
                    <Chip
                        icon="plus"
                        label={t('classBook.entry.note')}
                        onPress={() => setIsNoteShown(true)}
                    />
                )}
            </Row>
            {isNoteShown ? (
                <FieldFrame label={t('classBook.entry.note')} hint={t('classBook.entry.noteHint')}>
                    <TextBox
                        autoFocus
                        label={t('classBook.entry.note')}
                        maxLength={MAX_GRADE_NOTE_LENGTH}
                        enterKeyHint="done"
                        value={value.note}
                        onChangeText={(note) => onChange({ note })}
                    />
                </FieldFrame>
            ) : null}
        </>
    );
}
