import { useController } from 'react-hook-form';
import { errorText } from '../../utils/errors';
import TextField from './TextField';

/** A TextField bound to react-hook-form. An error's message is a code, worded with `errorValues`. */
export default function FormTextField({ control, name, errorValues, ...textField }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && errorText(error.message, errorValues)}
      {...textField}
    />
  );
}
