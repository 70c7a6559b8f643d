import { useEffect, useEffectEvent, useState } from 'react';

const DIALOGS = '[role=dialog], [role=alertdialog]';
const TAB_STOPS =
  ':is(a[href], button, input, textarea, [tabindex]):not([tabindex="-1"], :disabled)';

/** A ref for a dialog. While it is the top one, Escape closes it and Tab stays inside it. */
export function useDialogKeys(onClose) {
  const [dialog, setDialog] = useState(null);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!dialog) return;
    const opener = document.activeElement;

    function handleKey(event) {
      if ([...document.querySelectorAll(DIALOGS)].at(-1) !== dialog || event.isComposing) return;
      if (event.key === 'Escape') {
        // Or the dialog underneath, now on top, would hear the same key.
        event.stopImmediatePropagation();
        close();
      }
      if (event.key !== 'Tab') return;
      const stops = [...dialog.querySelectorAll(TAB_STOPS)];
      if (event.shiftKey) stops.reverse();
      const focused = document.activeElement;
      if (focused !== stops.at(-1) && focused !== dialog && dialog.contains(focused)) return;
      event.preventDefault();
      stops[0]?.focus();
    }

    if (!dialog.contains(opener)) {
      dialog.setAttribute('tabindex', '-1');
      dialog.focus();
    }
    // Capturing, since a text box keeps its keys from bubbling.
    document.addEventListener('keydown', handleKey, true);
    return () => {
      document.removeEventListener('keydown', handleKey, true);
      // The portal may not have taken the dialog out of the page yet.
      const focused = document.activeElement;
      if (focused === document.body || dialog.contains(focused)) {
        opener.focus({ preventScroll: true });
      }
    };
  }, [dialog]);

  return setDialog;
}
