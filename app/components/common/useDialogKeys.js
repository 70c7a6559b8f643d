/** On a phone, Paper's modal already closes on Back and keeps a screen reader inside it. */
export const useDialogKeys = () => undefined;
