import { useState, type ReactNode } from 'react';
import { LANGUAGE_OPTIONS } from '@/components/account/languageOptions';
import ProfileCard from '@/components/account/ProfileCard';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useAccount } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import {
    setAppearance,
    setLanguage,
    usePreferences,
    type Appearance,
} from '@/src/state/preferences';
import Page from '../../shell/page';
import { getUnredeemedCode } from '../invite-link';
import SignOutButton from '../sign-out-button';
import AccountSection from './account-section';
import DeleteAccountForm from './delete-account-form';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export default function SettingsScreen(): ReactNode {
    const { t } = useI18n();
    const account = useAccount();
    const { language, appearance } = usePreferences();
    const { code } = useScreenParams<'Settings'>();
    const [isDeleteOpen, setIsDeleteOpen] = useState(false);
    const appearanceOptions = APPEARANCES.map((value) => ({
        value,
        label: t(`settings.appearances.${value}`),
    }));

    return (
        <Page title={t('settings.title')} eyebrow={account.fullName}>
            <ProfileCard account={account} />
            <Section title={t('settings.language')}>
                <SegmentedControl
                    options={LANGUAGE_OPTIONS}
                    value={language}
                    onChange={setLanguage}
                />
            </Section>
            <Section title={t('settings.appearance')}>
                <SegmentedControl
                    options={appearanceOptions}
                    value={appearance}
                    onChange={setAppearance}
                />
            </Section>
            <AccountSection key={code} linkedCode={getUnredeemedCode(code)} />
            <ListCard>
                {account.memberships.length > 0 ? (
                    <ListRow
                        leading={<IconWell icon="bell-outline" />}
                        title={t('common.notifications')}
                        subtitle={t('settings.notificationsHint')}
                        onPress={() => openScreen('Notifications', { tab: 'settings' })}
                    />
                ) : null}
                <ListRow
                    leading={<IconWell icon="shield-check-outline" />}
                    title={t('settings.about')}
                    subtitle={t('settings.aboutHint')}
                    onPress={() => openScreen('About')}
                />
                <ListRow
                    leading={<IconWell icon="trash-can-outline" tone="danger" />}
                    title={t('settings.deleteAccount')}
                    onPress={() => setIsDeleteOpen(true)}
                />
            </ListCard>
            <SignOutButton variant="secondary" />
            {isDeleteOpen ? <DeleteAccountForm onClose={() => setIsDeleteOpen(false)} /> : null}
        </Page>
    );
}
