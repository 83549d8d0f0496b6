import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import Column from '../layout/Column';
import AppText from '../ui/AppText';
import ProgressMeter from '../ui/ProgressMeter';

// The share of the bar that the upload fills; the rest stands for the server's work.
const UPLOAD_SHARE = 0.7;

type Props = { uploadedFraction: number; isSaving: boolean };

export default function ImportProgress({ uploadedFraction, isSaving }: Props): ReactNode {
    const { t } = useI18n();
    const label =
        uploadedFraction < 1
            ? t('imports.progress.uploading', { percent: Math.round(uploadedFraction * 100) })
            : t(isSaving ? 'imports.progress.saving' : 'imports.progress.checking');
    return (
        <Column gap="xs" role="status">
            <AppText variant="strong">{label}</AppText>
            <ProgressMeter label={label} value={uploadedFraction * UPLOAD_SHARE} max={1} />
        </Column>
    );
}
