import {
    findBehaviourEntry,
    findLatestBehaviourEntry,
    listConductNotes,
    type BehaviourEntry,
    type ConductEntry,
    type Term,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import BehaviourCard from '@/components/conduct/BehaviourCard';
import BehaviourPill from '@/components/conduct/BehaviourPill';
import ConductNoteCard from '@/components/conduct/ConductNoteCard';
import ConductTotals from '@/components/conduct/ConductTotals';
import NoConductNotes from '@/components/conduct/NoConductNotes';
import QueryView from '@/components/layout/QueryView';
import AppText from '@/components/ui/AppText';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useStudentConduct } from '@/hooks/use-conduct';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';

function TermRow({ term, entry }: { term: Term; entry?: BehaviourEntry }): ReactNode {
    const { t, formatDate } = useI18n();
    return (
        <ListRow
            title={t(`conduct.term${term}`)}
            subtitle={entry && joinDetails(formatDate(entry.date), entry.issuerName)}
            leading={<IconWell text={term === 1 ? 'I' : 'II'} />}
            trailing={<BehaviourPill entry={entry} />}
        >
            {entry?.reason ? <AppText variant="caption">{entry.reason}</AppText> : null}
        </ListRow>
    );
}

function StudentConduct({ entries }: { entries: ConductEntry[] }): ReactNode {
    const { t } = useI18n();
    const notes = listConductNotes(entries);
    return (
        <>
            <BehaviourCard entry={findLatestBehaviourEntry(entries)} />
            <ListCard>
                <TermRow term={1} entry={findBehaviourEntry(entries, 1)} />
                <TermRow term={2} entry={findBehaviourEntry(entries, 2)} />
            </ListCard>
            <Section title={t('conduct.notes')}>
                {notes.length > 0 ? <ConductTotals notes={notes} /> : <NoConductNotes />}
                {notes.map((note) => (
                    <ConductNoteCard key={note.id} note={note} />
                ))}
            </Section>
        </>
    );
}

export default function ConductScreen(): ReactNode {
    const { t } = useI18n();
    const query = useStudentConduct();
    return (
        <Page title={t('conduct.title')}>
            <QueryView query={query}>{(entries) => <StudentConduct entries={entries} />}</QueryView>
        </Page>
    );
}
