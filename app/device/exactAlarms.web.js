export const exactAlarms = { haveSwitch: () => false };
