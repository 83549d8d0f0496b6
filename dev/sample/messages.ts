import { randomUUID } from 'node:crypto';
import { countDaysBetween, formatDate } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import { hashPassword } from '../../server/src/routes/accounts/passwords';
import { insertDoctorNote, insertTripConsent } from './attachments';
import { insertConversation, type SampleMessage, type SampleParticipant } from './conversations';
import type { SampleContext } from './types';

const OTHER_PARENT_NAMES = ['Dragan', 'Svjetlana', 'Nebojša', 'Mirjana', 'Goran'];

type Household = { studentId: string; family: SampleParticipant };

function getClassTeacher({ grammarSchool, profileIds }: SampleContext): SampleParticipant {
    return {
        role: 'teacher',
        profileId: profileIds.teacher,
        staffId: grammarSchool.classes[0].classTeacherId,
    };
}

function getParent({ profileIds }: SampleContext): SampleParticipant {
    return { role: 'parent', profileId: profileIds.parent };
}

/** Parents of Ana's classmates. Nobody knows their password. */
async function insertOtherParents({
    transaction,
    grammarSchool,
}: SampleContext): Promise<Household[]> {
    const passwordHash = await hashPassword(randomUUID());
    const households: Household[] = [];
    for (const [index, givenName] of OTHER_PARENT_NAMES.entries()) {
        const studentId = grammarSchool.classes[0].studentIds[index + 1];
        const { surname } = await transaction.queryRow(
            'select surname from students where id = $1',
            [studentId],
        );
        const profileId = await insertRow(transaction, 'profiles', {
            fullName: `${givenName} ${surname}`,
            email: `porodica${index + 1}@zvono.test`,
            passwordHash,
        });
        await insertRow(transaction, 'guardianships', {
            schoolId: grammarSchool.id,
            studentId,
            parentProfileId: profileId,
        });
        households.push({ studentId, family: { role: 'parent', profileId } });
    }
    return households;
}

async function seedClassMessage(context: SampleContext): Promise<void> {
    const households = [
        { studentId: context.grammarSchool.childId, family: getParent(context) },
        ...(await insertOtherParents(context)),
    ];
    const announcement: SampleMessage = {
        from: 'teacher',
        daysAgo: 1,
        time: '08:05',
        body: 'Poštovani roditelji, za mjesec dana idemo na izlet na Kozaru. Molim vas da potpisanu saglasnost pošaljete u narednih sedam dana.',
        attachment: await insertTripConsent(context),
    };
    const reply: SampleMessage = {
        from: 'family',
        daysAgo: 1,
        time: '18:42',
        body: 'Hvala na obavještenju. U koliko sati je planiran povratak?',
        isUnread: true,
    };
    const classMessageId = randomUUID();
    for (const [index, household] of households.entries()) {
        await insertConversation(context, {
            ...household,
            teacher: getClassTeacher(context),
            subject: 'Izlet na Kozaru',
            classMessageId,
            messages:
                index === 1
                    ? [announcement, reply]
                    : [{ ...announcement, isUnread: index % 4 === 0 }],
        });
    }
}

async function seedGrammarSchoolThreads(context: SampleContext): Promise<void> {
    const shared = { studentId: context.grammarSchool.childId, teacher: getClassTeacher(context) };
    await insertConversation(context, {
        ...shared,
        family: getParent(context),
        subject: 'Takmičenje iz matematike',
        messages: [
            {
                from: 'teacher',
                daysAgo: 5,
                time: '13:24',
                body: 'Dobar dan, voljela bih da Anu prijavim na školsko takmičenje. Da li se slažete?',
            },
            {
                from: 'family',
                daysAgo: 5,
                time: '14:02',
                body: 'Naravno, baš se obradovala! Kada su pripreme?',
            },
            {
                from: 'teacher',
                daysAgo: 4,
                time: '07:48',
                body: 'Utorkom i četvrtkom poslije šestog časa. Zbirku zadataka dobiće u školi.',
            },
            { from: 'family', daysAgo: 4, time: '09:15', body: 'Odlično, hvala vam.' },
        ],
    });
    await insertConversation(context, {
        ...shared,
        family: { role: 'student', profileId: context.profileIds.student },
        subject: 'Pitanje u vezi sa zadaćom',
        messages: [
            {
                from: 'family',
                daysAgo: 2,
                time: '17:30',
                body: 'Profesorice, u 14. zadatku dobijam negativnu diskriminantu. Da li je greška u zbirci?',
            },
            {
                from: 'teacher',
                daysAgo: 2,
                time: '19:05',
                body: 'Nije greška, rješenja su kompleksna. Proći ćemo ga zajedno na času.',
                isUnread: true,
            },
        ],
    });
}

async function seedPianoThread(context: SampleContext): Promise<void> {
    const { musicSchool, profileIds } = context;
    const piano = musicSchool.classes[0].subjects.find(({ name }) => name === 'Klavir');
    await insertConversation(context, {
        studentId: musicSchool.childId,
        teacher: { role: 'teacher', profileId: profileIds.pianoTeacher, staffId: piano?.teacherId },
        family: getParent(context),
        subject: 'Nastup na koncertu učenika',
        messages: [
            {
                from: 'teacher',
                daysAgo: 3,
                time: '18:10',
                body: 'Luka će na koncertu učenika svirati Bahovu invenciju. Neka lijevu ruku vježba polako, uz metronom.',
            },
            {
                from: 'family',
                daysAgo: 2,
                time: '20:26',
                body: 'Vježba svaki dan. Mogu li doći i baka i djed?',
                isUnread: true,
            },
        ],
    });
}

/** Covers Ana's oldest day of pending absences, so that later ones still offer "Send excuse". */
async function seedExcuse(context: SampleContext): Promise<void> {
    const { transaction, today, grammarSchool } = context;
    const studentId = grammarSchool.childId;
    const [day] = await transaction.queryRows<{ date: string; lessonNos: number[] }>(
        `select date, array_agg(lesson_no order by lesson_no) as "lessonNos" from absences
         where student_id = $1 and class_id = $2 and status = 'pending' group by date order by date limit 1`,
        [studentId, grammarSchool.classes[0].id],
    );
    if (!day) return;
    const conversationId = await insertConversation(context, {
        studentId,
        teacher: getClassTeacher(context),
        family: getParent(context),
        subject: `Opravdanje · ${formatDate(day.date, 'sr-Latn')}`,
        messages: [
            {
                from: 'family',
                daysAgo: countDaysBetween(day.date, today),
                time: '19:20',
                body: 'Poštovana, Ana je bila na pregledu. U prilogu šaljem ljekarsku potvrdu.',
                attachment: await insertDoctorNote(context),
                isUnread: true,
            },
        ],
    });
    await transaction.queryRows(
        `insert into excuses (conversation_id, message_id, sent_at, student_id, class_id, year_id, from_date, to_date, lesson_nos)
         select conversation_id, id, sent_at, $2, $3, $4, $5, $5, $6 from messages where conversation_id = $1`,
        [
            conversationId,
            studentId,
            grammarSchool.classes[0].id,
            grammarSchool.classes[0].year.id,
            day.date,
            day.lessonNos,
        ],
    );
}

export async function seedMessages(context: SampleContext): Promise<void> {
    await seedGrammarSchoolThreads(context);
    await seedPianoThread(context);
    await seedExcuse(context);
    await seedClassMessage(context);
}
