import type { Participant } from '@zvono/contract';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useI18n } from '@/src/i18n/context';

type Props = { recipient: Pick<Participant, 'profileId' | 'fullName'> };

/** Shown only for a teacher who has no login. */
export default function NotJoinedBanner({ recipient }: Props): ReactNode {
    const { t } = useI18n();
    if (recipient.profileId) return null;
    return <Banner tone="info" message={t('messages.notJoined', { name: recipient.fullName })} />;
}
