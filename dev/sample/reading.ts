import { insertRow } from '../../server/src/db/rows';
import type { Transaction } from '../../server/src/db/transaction';
import type { SampleContext, SampleSubject } from './types';

/** `readShare` is the fraction of the roster that has read the book. */
type BookPlan = [title: string, author: string, mandatory: boolean, readShare: number];

const BOOKS_BY_SUBJECT: Record<string, BookPlan[]> = {
    'Srpski jezik i književnost': [
        ['Život i priključenija', 'Dositej Obradović', true, 0.9],
        ['Pokondirena tikva', 'Jovan Sterija Popović', true, 0.8],
        ['Gorski vijenac', 'Petar II Petrović Njegoš', true, 0.6],
        ['Evgenije Onjegin', 'Aleksandar Puškin', true, 0.3],
        ['Čiča Gorio', 'Onore de Balzak', true, 0.1],
        ['Jadi mladog Vertera', 'Johan Volfgang Gete', false, 0.2],
    ],
    'Engleski jezik': [
        ['The Canterville Ghost', 'Oscar Wilde', true, 0.7],
        ['Animal Farm', 'George Orwell', false, 0.3],
    ],
    Matematika: [
        ['Kako riješiti matematički zadatak', 'Đerđ Poja', true, 0.6],
        ['Fermaova posljednja teorema', 'Sajmon Sing', false, 0.2],
    ],
    'Istorija muzike': [['Život Betovena', 'Romen Rolan', true, 0.4]],
    Klavir: [
        ['Savjeti mladim muzičarima', 'Robert Šuman', true, 0.8],
        ['O umjetnosti sviranja na klaviru', 'Henrih Nojhaus', false, 0.3],
    ],
};

async function insertBooks(transaction: Transaction, subject: SampleSubject): Promise<void> {
    for (const [title, author, mandatory, readShare] of BOOKS_BY_SUBJECT[subject.name] ?? []) {
        const itemId = await insertRow(transaction, 'reading_items', {
            subjectId: subject.id,
            title,
            author,
            mandatory,
        });
        // The sample child, at index 0, has read the books with a share above one half.
        const readerIds = subject.studentIds.filter(
            (_id, index) => ((index * 3 + 5) % 10) / 10 < readShare,
        );
        await transaction.queryRows(
            'insert into reading_marks (item_id, student_id) select $1, unnest($2::uuid[])',
            [itemId, readerIds],
        );
    }
}

export async function seedReading({
    transaction,
    grammarSchool,
    musicSchool,
}: SampleContext): Promise<void> {
    const classes = [...grammarSchool.classes, ...musicSchool.classes];
    for (const subject of classes.flatMap(({ subjects }) => subjects)) {
        await insertBooks(transaction, subject);
    }
}
