/** On a phone, Paper's modal already closes on Back. */
export const useDialogKeys = () => undefined;
