export function selectInputText(input: HTMLInputElement): void {
    input.select();
}
