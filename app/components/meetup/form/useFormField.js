import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { errorText } from '../../../utils/errors';

/** Holds the function that scrolls the form to a view. */
export const ScrollToField = createContext(null);

/**
 * Binds a control that takes no typing. Put `anchor` on a View around it: when the form focuses
 * its first error, that view scrolls into sight. `wording` turns an error's code into text.
 */
export function useFormField(name, wording = errorText) {
  const anchor = useRef(null);
  const scrollTo = useContext(ScrollToField);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  useImperativeHandle(ref, () => ({ focus: () => scrollTo(anchor.current) }));

  return [anchor, { value, onChange, error: error && wording(error.message) }];
}
