import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '@/components/layout/QueryView';
import Section from '@/components/ui/Section';
import { useInvitees } from '@/hooks/use-invites';
import InviteeList from './invitee-list';

type Props = { studentId: string } | { staffId: string };

/** The logins and invite codes of one student or staff member. */
export default function PersonAccess(filter: Props): ReactNode {
    const { t } = useTranslation();
    const query = useInvitees(filter);
    return (
        <Section title={t('invites.access')}>
            <QueryView query={query} hideStaleBanner>
                {(people) =>
                    people.map((person) => <InviteeList key={person.id} person={person} />)
                }
            </QueryView>
        </Section>
    );
}
