import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { SCHOOL_SETUP_MENU } from '@/src/navigation/audienceNavigation';
import Page from '../../shell/page';
import ScreenMenu from '../../shell/screen-menu';

export default function SchoolSetupScreen(): ReactNode {
    const { t } = useI18n();
    return (
        <Page wide title={t('tabs.schoolSetup')}>
            <ScreenMenu screens={SCHOOL_SETUP_MENU} />
        </Page>
    );
}
