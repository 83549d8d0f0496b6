import { fireEvent, screen } from '@testing-library/react-native';
import { TODAY } from '../support/accounts';
import { pressButton } from '../support/actions';
import { buildMessage, createMessagingBackend } from '../support/messages';
import { navigateTo, renderApp } from '../support/renderApp';
import { openThread, restartApp } from '../support/thread';

describe('a thread', () => {
    test('keeps its draft through a restart', async () => {
        const backend = await openThread();
        fireEvent.changeText(await screen.findByLabelText('Message'), 'Dear teacher');

        await restartApp(backend);

        expect(await screen.findByDisplayValue('Dear teacher')).toBeOnTheScreen();
    });

    test('is refetched when an event reveals a missed message', async () => {
        const { messages, socketServer } = await openThread();
        messages.unshift(buildMessage(3, { body: 'Third' }), buildMessage(2, { body: 'Missed' }));

        socketServer.sendToClient({ type: 'message.new', message: messages[0] });

        expect(await screen.findByText('Missed')).toBeOnTheScreen();
    });

    test('shows "Deleted user" for a message without a sender', async () => {
        const backend = createMessagingBackend();
        backend.messages[0].senderId = null;
        await openThread(backend);
        expect(screen.getByText('Deleted user')).toBeOnTheScreen();
    });
});

test('Messages finds a conversation across scripts', async () => {
    await renderApp(createMessagingBackend(), 'parent');
    await navigateTo('Messages');

    fireEvent.changeText(await screen.findByLabelText('Search'), 'Савић');
    await screen.findByText('Nothing found');
    fireEvent.changeText(screen.getByLabelText('Search'), 'Илић');

    expect(await screen.findByText('Missed lessons')).toBeOnTheScreen();
});

test('New message asks for a recipient and a subject', async () => {
    await renderApp(createMessagingBackend(), 'parent');
    await navigateTo('NewMessage');

    await pressButton('Send');

    expect(await screen.findAllByText('This field is required.')).toHaveLength(2);
});

test('New excuse starts with the lessons of the absence', async () => {
    await renderApp(createMessagingBackend(), 'parent');
    await navigateTo('NewExcuse', { date: TODAY, lessonNos: '5,6' });

    await pressButton('Change the days or lessons');

    expect(await screen.findByLabelText('Lesson 5')).toBeChecked();
    expect(screen.getByLabelText('Lesson 4')).not.toBeChecked();
});

test('New excuse says when there is no class teacher', async () => {
    const backend = createMessagingBackend();
    backend.api.setHandler('GET /contacts', () => ({ items: [] }));
    await renderApp(backend, 'parent');
    await navigateTo('NewExcuse');

    expect(await screen.findByText('No class teacher to write to')).toBeOnTheScreen();
});
