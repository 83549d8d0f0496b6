import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Modal, Platform, ScrollView, TextInput } from 'react-native';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import ToastHost from '@/components/layout/ToastHost';
import Button from '@/components/ui/Button';
import { showSuccess } from '@/src/utils/toast';

function NoteEditor() {
    const form = useForm({ defaultValues: { note: '' } });
    const [isOpen, setIsOpen] = useState(true);
    return isOpen ? (
        <FormSheet title="Edit" form={form} onSubmit={() => {}} onClose={() => setIsOpen(false)}>
            <TextField control={form.control} name="note" label="Note" />
            <Button label="Copy" onPress={() => showSuccess('Copied')} />
        </FormSheet>
    ) : null;
}

async function renderEditor() {
    render(
        <>
            <ToastHost />
            <NoteEditor />
        </>,
    );
    return screen.findByLabelText('Note');
}

test('the back button asks before it discards typed text', async () => {
    fireEvent.changeText(await renderEditor(), 'Draft');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(await screen.findByText('Discard')).toBeOnTheScreen();
});

test('a sheet above another is a second modal only on Android', async () => {
    fireEvent.changeText(await renderEditor(), 'Draft');

    fireEvent.press(screen.getByLabelText('Close'));

    await screen.findByText('Discard');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});

test('a toast is shown inside the open sheet', async () => {
    await renderEditor();

    fireEvent.press(screen.getByText('Copy'));

    expect(await within(screen.UNSAFE_getByType(Modal)).findByText('Copied')).toBeOnTheScreen();
});

test('the toast of a save stays after its sheet has closed', async () => {
    await renderEditor();

    fireEvent.press(screen.getByText('Save'));

    await waitFor(() => expect(screen.queryByText('Edit')).not.toBeOnTheScreen());
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a toast is announced to the screen reader', async () => {
    await renderEditor();

    fireEvent.press(screen.getByText('Copy'));

    await screen.findByText('Copied');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Copied');
});

describe('when the keyboard shrinks a sheet', () => {
    afterEach(() => jest.mocked(TextInput.State.currentlyFocusedInput).mockRestore());

    async function shrinkViewport({ inputBottom, viewportBottom }) {
        await renderEditor();
        const scrollView = screen.UNSAFE_getByType(ScrollView);
        jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
            getBoundingClientRect: () => ({ bottom: inputBottom }),
        });
        scrollView.instance.scrollTo = jest.fn();
        scrollView.instance.getNativeScrollRef = () => ({
            contains: () => true,
            scrollTop: 10,
            getBoundingClientRect: () => ({ bottom: viewportBottom }),
        });
        fireEvent(scrollView, 'layout');
        return scrollView.instance.scrollTo;
    }

    test('a covered field is scrolled into view', async () => {
        const scrollTo = await shrinkViewport({ inputBottom: 500, viewportBottom: 400 });

        expect(scrollTo).toHaveBeenCalledWith({ y: 142, animated: false });
    });

    test('a visible field is not scrolled', async () => {
        const scrollTo = await shrinkViewport({ inputBottom: 200, viewportBottom: 400 });

        expect(scrollTo).not.toHaveBeenCalled();
    });
});
