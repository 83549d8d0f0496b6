import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until the control is enabled. The last match is the one in the topmost sheet. */
export async function pressControl(role, name) {
    fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export function pressButton(name) {
    return pressControl('button', name);
}

export function waitForRequest(api, expected) {
    return waitFor(() => expect(api.requests).toContainEqual(expect.objectContaining(expected)));
}

export async function pressText(text) {
    fireEvent.press(await screen.findByText(text));
}

export function listPostedBodies(api, path) {
    return api.requests
        .filter((request) => request.method === 'POST' && request.path === path)
        .map(({ body }) => body);
}
