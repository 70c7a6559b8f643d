import { useEffect } from 'react';
import { closeSafety, useSafetySheet } from '../../stores/safety/safetySheet';
import DiscardGuard from '../common/DiscardGuard';
import SafetyForm from './common/SafetyForm';

/** In each screen, since only a screen can hold Back: asks before a half-typed report is left. */
export function ReportGuard() {
  const unsaved = useSafetySheet((sheet) => sheet.unsaved);
  return unsaved ? <DiscardGuard unsaved onDiscard={closeSafety} /> : null;
}

/** Mounted once, over every screen. `openSafety` shows it. */
export default function SafetySheet() {
  const opened = useSafetySheet((sheet) => sheet.opened);
  useEffect(() => closeSafety, []);
  return (
    opened && <SafetyForm key={JSON.stringify(opened)} opened={opened} onClose={closeSafety} />
  );
}
