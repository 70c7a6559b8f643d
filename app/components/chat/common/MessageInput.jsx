import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { colors, sizes, spacing, typography } from '../../../theme';

const IN_BROWSER = Platform.OS === 'web';
const KEY_TAKEN_BY_IME = 229;

/** An Enter that ends a composition is followed by a plain one, so only that one sends. */
const isSendKey = ({ key, shiftKey, isComposing, keyCode }) =>
  key === 'Enter' && !shiftKey && !isComposing && keyCode !== KEY_TAKEN_BY_IME;

/**
 * The composer's box. Its ref has `focus()`, and `startAfresh(sentText)`, to call after a send.
 *
 * A Korean keyboard keeps the syllable that it is composing even when the box is emptied, and puts
 * it back with the next key. Only a loss of focus makes it let go, so the focus visits a hidden
 * box and returns, which keeps the keyboard up.
 */
export default function MessageInput({ ref, value, onChangeText, onSubmit }) {
  const { t } = useTranslation();
  const box = useRef(null);
  const relay = useRef(null);
  const justSent = useRef(null);

  useImperativeHandle(ref, () => ({
    focus: () => box.current.focus(),
    startAfresh(sentText) {
      // In a browser, the tap on Send has taken the focus already.
      if (!IN_BROWSER && !box.current.isFocused()) return;
      justSent.current = sentText;
      relay.current.focus();
      box.current.clear();
      box.current.focus();
    },
  }));

  // Safari and Firefox have long lacked `field-sizing`, by which the box grows with its text.
  useLayoutEffect(() => {
    if (!IN_BROWSER || CSS.supports('field-sizing', 'content')) return;
    box.current.style.height = 'auto';
    if (value) box.current.style.height = `${box.current.scrollHeight}px`;
  }, [value]);

  function change(text) {
    // As it lets go, the keyboard may report the sent text once more.
    const isEcho = text === justSent.current;
    justSent.current = null;
    if (!isEcho) onChangeText(text);
  }

  function sendOnEnter(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <>
      <TextInput
        ref={box}
        multiline
        rows={IN_BROWSER ? 1 : undefined}
        aria-label={t('chat.message')}
        placeholder={t('chat.message')}
        placeholderTextColor={colors.placeholderOnFill}
        maxFontSizeMultiplier={2}
        autoComplete="off"
        value={value}
        onChangeText={change}
        onFocus={() => (justSent.current = null)}
        onKeyPress={IN_BROWSER ? sendOnEnter : undefined}
        style={styles.box}
      />
      <TextInput ref={relay} multiline aria-hidden tabIndex={-1} value="" style={styles.relay} />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: sizes.touch / 2,
    color: colors.text,
    backgroundColor: colors.composer,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // A phone's multiline box grows by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  relay: { position: 'absolute', width: 1, height: 1, padding: 0, fontSize: 16, opacity: 0 },
});
