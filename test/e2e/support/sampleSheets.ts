import { expect, type Page } from '@playwright/test';
import type { Role } from '@zvono/contract';
import { openTab, pressButton } from './actions';
import { openPath } from './screenPaths';

/** `screen` is part of a screen's path. Pressing `buttons` there, in order, opens the sheet. */
type SampleSheet = { screen: string; tab?: string; buttons: (string | RegExp)[] };

/** Pressed in an empty form, so that its errors are audited too. */
const SAVE = 'Сачувај';

export const SHEETS_BY_ROLE: Record<Role, SampleSheet[]> = {
    parent: [
        { screen: '/home', buttons: [/^Промијени ученика или улогу/] },
        { screen: '/absences', buttons: [/Оправдање послато/] },
        { screen: '/calendar', buttons: ['Додај подсјетник', SAVE] },
        { screen: '/new-message', buttons: [/^Прималац/] },
        { screen: '/settings', buttons: [/^Додај код/] },
        { screen: '/settings', buttons: [/^Ваше име/] },
        { screen: '/settings', buttons: [/^Промјена имејла/] },
        { screen: '/settings', buttons: ['Промјена лозинке', SAVE] },
        { screen: '/settings', buttons: ['Брисање налога'] },
    ],
    student: [
        { screen: '/subject-grades/', buttons: [/Шта ми треба/] },
        { screen: '/subject-grades/', buttons: [/^Исправке и брисања/] },
        { screen: '/links', buttons: [/^Копирај или подијели/] },
        { screen: '/activities', buttons: [/Чека одговор$/, 'Повуци пријаву'] },
    ],
    teacher: [
        { screen: '/subject-book/', buttons: [/^Датум:/] },
        { screen: '/subject-book/', buttons: [/Kovač Ana/] },
        { screen: '/subject-book/', buttons: [/Kovač Ana/, 'Додај оцјену', SAVE] },
        { screen: '/subject-book/', tab: 'Провјере', buttons: ['Најави провјеру'] },
        { screen: '/class-absences', buttons: ['Све неоправдано'] },
        { screen: '/class-absences', buttons: [/^Отвори фотографију/] },
        { screen: '/class-conduct/', buttons: ['Упиши похвалу или мјеру', SAVE] },
        { screen: '/class-conduct/', tab: 'Владање', buttons: [/^Kovač Ana/] },
        { screen: '/subject-reading/', buttons: ['Додај наслов', SAVE] },
        { screen: '/subject-reading/', buttons: [/^Обавезна Прочитано/] },
        { screen: '/class-activities/', buttons: ['Додај члана'] },
        { screen: '/class-activities/', buttons: [/^Ana Kovač/] },
        { screen: '/manage-activities', buttons: [/^Mladi matematičari/, 'Измијени секцију'] },
        { screen: '/manage-activities', buttons: [/^Mladi matematičari/, 'Додај чланове'] },
        { screen: '/news', buttons: ['Напиши вијест'] },
        { screen: '/messages', buttons: [/^Родитељи одјељења/] },
    ],
    admin: [
        { screen: '/years', buttons: ['Додај школску годину'] },
        { screen: '/classes/', buttons: ['Измијени одјељење'] },
        { screen: '/classes/', buttons: [/^Francuski jezik/] },
        { screen: '/classes/', buttons: ['Копирај'] },
        { screen: '/people', buttons: ['Додај ученика', SAVE] },
        { screen: '/students/', buttons: ['Премјести у друго одјељење'] },
        { screen: '/students/', buttons: ['Евидентирај испис'] },
        { screen: '/students/', buttons: ['Додај родитеља'] },
        { screen: '/students/', buttons: ['Уклони везу: Milica Kovač'] },
        { screen: '/staff/', buttons: ['Измијени податке запосленог'] },
        { screen: '/invites', buttons: ['Позови све'] },
        { screen: '/invites', buttons: [/^Bogdanović Maša/] },
        { screen: '/invites', buttons: [/^Bogdanović Maša/, /^Maša Bogdanović/] },
        { screen: '/timetable-editor', buttons: [/^Понедјељак, 1\. час/] },
        { screen: '/bell-schedules', buttons: [/^Prva smjena/] },
        { screen: '/bell-schedules', buttons: [/^I-1/] },
        { screen: '/timetable-changes', buttons: [/IV-2 · /] },
        { screen: '/timetable-changes', tab: 'Нерадни дани', buttons: [/^Додај нерадни дан/] },
        { screen: '/calendar', buttons: ['Додај догађај'] },
        { screen: '/manage-links', buttons: ['Додај линк', SAVE] },
        { screen: '/new-year', buttons: [/^II-3/] },
        { screen: '/new-year', buttons: [/^II-3/, /^Kovač/] },
        { screen: '/new-year', buttons: ['Преглед'] },
    ],
};

/** `paths` are those of the signed-in role's screens. */
export async function openSheet(page: Page, paths: string[], sheet: SampleSheet) {
    const path = paths.find((candidate) => candidate.includes(sheet.screen));
    if (!page.url().endsWith(path)) await openPath(page, path);
    if (sheet.tab) await openTab(page, sheet.tab);
    for (const name of sheet.buttons) await pressButton(page, name);
    await expect(page.getByRole('dialog')).toBeVisible();
}

export async function closeSheets(page: Page) {
    const sheets = page.locator('[aria-modal]');
    for (let sheetCount = await sheets.count(); sheetCount > 0; sheetCount -= 1) {
        await pressButton(page, 'Затвори');
        await expect(sheets).toHaveCount(sheetCount - 1);
    }
}
