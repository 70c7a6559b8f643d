import { useEffect, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { countCharacters } from '../../../rules/text.js';
import { colors, fieldBox, fonts, sizes, spacing } from '../../theme';
import Field from './Field';
import Icon from './Icon';
import { useSubmitting } from './submitting';
import Text from './Text';

function Counter({ text, max }) {
  const count = countCharacters(text);
  return <Text variant="tiny" color={count > max ? 'danger' : 'muted'}>{`${count}/${max}`}</Text>;
}

/**
 * Inside a sheet, a new `value` comes through Paper's portal one draw late. A phone would put the
 * old text back meanwhile, which splits a Hangul syllable and moves the caret. So what was typed
 * stands in for that one draw.
 */
function useTypedValue(value, onChangeText) {
  const [typed, setTyped] = useState(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it must last for exactly one draw
  useEffect(() => setTyped(null), [typed]);

  return {
    value: typed ?? value,
    onChangeText(text) {
      setTyped(text);
      onChangeText(text);
    },
  };
}

// On a phone, `readOnly` would close the keyboard and refuse the focus that an error gives the
// field. There the edit is ignored, and React Native puts the value back.
const LOCKED = { readOnly: Platform.OS === 'web', onChangeText() {}, onSubmitEditing() {} };

/**
 * A labelled TextInput. `maxLength` only shows a counter, and the schema refuses the excess: the
 * native limit would cut a Hangul syllable while it is being composed.
 */
export default function TextField({
  value,
  onChangeText,
  label,
  hint,
  error,
  icon,
  right,
  maxLength,
  onFocus,
  onBlur,
  style,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const typing = useTypedValue(value, onChangeText);
  const submitting = useSubmitting();
  const counter = maxLength ? <Counter text={value ?? ''} max={maxLength} /> : null;

  return (
    <Field label={label} aside={counter} hint={hint} error={error} style={style}>
      <View style={[fieldBox, focused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="muted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...typing}
          {...input}
          {...(submitting && LOCKED)}
        />
        {right}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.md },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
