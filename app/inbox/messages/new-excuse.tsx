import { dateSchema, LESSON_NUMBERS, skipFreeWeekend, type Contact } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import TextField from '@/components/forms/TextField';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import { formatExcuseLabel } from '@/components/messages/excuseText';
import NotJoinedBanner from '@/components/messages/NotJoinedBanner';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import EmptyState from '@/components/ui/EmptyState';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import { useToday } from '@/hooks/use-clock';
import { useContacts } from '@/hooks/use-conversations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useYears } from '@/hooks/use-school';
import { useActiveStudent } from '@/hooks/use-session';
import { useStudentTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import Page from '../../shell/page';
import ComposePage, { type NewAddress } from './compose-page';
import { createExcuseFormSchema, type ExcuseFormValues } from './excuse-form-schema';
import ExcusePeriodFields from './excuse-period-fields';

const REASONS = ['illness', 'doctor', 'family'] as const;

function parseLessonNos(text = ''): number[] | null {
    const lessonNos = LESSON_NUMBERS.filter((lessonNo) =>
        text.split(',').includes(String(lessonNo)),
    );
    return lessonNos.length > 0 ? lessonNos : null;
}

function NewExcuseForm({ classTeacher }: { classTeacher: Contact }): ReactNode {
    const { t, language } = useI18n();
    const params = useScreenParams<'NewExcuse'>();
    const today = useToday();
    const { yearId } = useActiveStudent();
    const year = useYears().data?.find(({ id }) => id === yearId);
    const linkedDate = dateSchema.safeParse(params.date).data;
    const timetable = useStudentTimetable().data;
    const initialDate = linkedDate ?? (timetable ? skipFreeWeekend(timetable, today) : today);
    const form = useSchemaForm(createExcuseFormSchema(year), {
        fromDate: initialDate,
        toDate: initialDate,
        lessonNos: parseLessonNos(params.lessonNos),
        body: '',
    });
    const { control, setValue } = form;
    const body = useWatch({ control, name: 'body' });

    function buildAddress(values: ExcuseFormValues): NewAddress {
        const period = {
            fromDate: values.fromDate,
            toDate: values.toDate,
            lessonNos: values.fromDate === values.toDate ? values.lessonNos : null,
        };
        return {
            title: classTeacher.fullName,
            subject: formatExcuseLabel(t, language, period),
            target: { kind: 'excuse', recipient: classTeacher, period },
        };
    }

    return (
        <ComposePage
            title={t('messages.excuse.label')}
            sendLabel={t('absences.sendExcuse')}
            form={form}
            buildAddress={buildAddress}
        >
            <ListCard>
                <ListRow
                    title={classTeacher.fullName}
                    subtitle={t('common.classTeacher')}
                    leading={<Avatar variant="gold" name={classTeacher.fullName} />}
                />
                <ExcusePeriodFields
                    form={form}
                    year={year}
                    isPrefilled={linkedDate !== undefined}
                />
            </ListCard>
            <NotJoinedBanner recipient={classTeacher} />
            <Card>
                <TextField multiline control={control} name="body" label={t('messages.message')} />
                {body ? null : (
                    <Row wrap>
                        {REASONS.map((reason) => (
                            <Chip
                                key={reason}
                                label={t(`messages.excuse.reasons.${reason}`)}
                                onPress={() =>
                                    setValue('body', t(`messages.excuse.reasonTexts.${reason}`), {
                                        shouldDirty: true,
                                        shouldValidate: true,
                                    })
                                }
                            />
                        ))}
                    </Row>
                )}
                <AppText variant="caption" color="muted">
                    {t('messages.excuse.hint')}
                </AppText>
            </Card>
        </ComposePage>
    );
}

export default function NewExcuseScreen(): ReactNode {
    const { t } = useI18n();
    const query = useContacts();
    const classTeacher = query.data?.find(({ isClassTeacher }) => isClassTeacher);

    if (classTeacher) return <NewExcuseForm classTeacher={classTeacher} />;
    return (
        <Page title={t('messages.excuse.label')}>
            <QueryView query={query}>
                {() => (
                    <EmptyState
                        icon="account-question-outline"
                        title={t('messages.excuse.noClassTeacher')}
                        message={t('messages.excuse.noClassTeacherHint')}
                    />
                )}
            </QueryView>
        </Page>
    );
}
