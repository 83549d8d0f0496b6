import { newsSchema, type NewsItem } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import FieldFrame from '@/components/forms/FieldFrame';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import TextField from '@/components/forms/TextField';
import NewsCard from '@/components/news/NewsCard';
import { formatAudience } from '@/components/news/newsText';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useManagedClasses } from '@/hooks/use-school';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { newsApi } from '@/src/services/newsApi';
import { useNewsTimeFormatter } from './use-news-time-formatter';

const WHOLE_SCHOOL = { id: null, name: null };

type Props = {
    /** Undefined for a new item. The audience of a published item is fixed. */
    item?: NewsItem;
    onClose: () => void;
};

export default function NewsForm({ item, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { role, schoolId, schoolName, fullName } = useActiveStaff();
    const { saveRow } = useRowActions(newsApi, item?.id);
    const formatTime = useNewsTimeFormatter();
    const classes = useManagedClasses().data ?? [];
    const audiences = role === 'admin' ? [WHOLE_SCHOOL, ...classes] : classes;

    const form = useSchemaForm(
        newsSchema,
        item ?? { schoolId, classId: audiences.at(0)?.id, title: '', body: '' },
    );
    const { classId, title, body } = useWatch({ control: form.control });
    const preview = {
        className: item?.className ?? classes.find(({ id }) => id === classId)?.name ?? null,
        title: title?.trim() || t('news.headline'),
        authorName: item?.authorName ?? fullName,
    };

    return (
        <FormSheet
            title={t(item ? 'news.edit' : 'news.write')}
            eyebrow={schoolName}
            form={form}
            submitLabel={t(item ? 'common.save' : 'news.publish')}
            successMessage={t(item ? 'common.saved' : 'news.published')}
            onSubmit={saveRow}
            onClose={onClose}
        >
            {item ? null : (
                <SelectField
                    control={form.control}
                    name="classId"
                    label={t('news.audience')}
                    hint={t(classId ? 'news.classAudienceHint' : 'news.schoolAudienceHint')}
                    options={audiences.map(({ id, name }) => ({
                        value: id,
                        label: formatAudience(t, name),
                    }))}
                />
            )}
            <TextField control={form.control} name="title" label={t('news.headline')} />
            <TextField
                multiline
                control={form.control}
                name="body"
                label={t('news.body')}
                style={styles.body}
            />
            <FieldFrame label={t('news.preview')}>
                <NewsCard
                    item={preview}
                    excerpt={body?.trim() || t('news.previewHint')}
                    timeLabel={item ? formatTime(item.createdAt) : t('common.today')}
                />
            </FieldFrame>
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    body: { minHeight: 160 },
});
