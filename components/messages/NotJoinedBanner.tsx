import type { Participant } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';

type Props = { recipient: Pick<Participant, 'profileId' | 'fullName'> };

/** Shown only for a teacher who has no login. */
export default function NotJoinedBanner({ recipient }: Props): ReactNode {
    const { t } = useTranslation();
    if (recipient.profileId) return null;
    return <Banner tone="info" message={t('messages.notJoined', { name: recipient.fullName })} />;
}
