import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { linesOf } from '../../utils/lines';
import Button from './Button';
import Text from './Text';

/**
 * A long text that a user wrote. Past `foldAfter` lines it is folded behind a button, so that line
 * breaks cannot push the controls below it away. `render(text)` may mark up what is shown.
 */
export default function UserText({ text, foldAfter = 8, render = (shown) => shown, ...look }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const lines = linesOf(text);
  const folded = !unfolded && lines.length > foldAfter;
  const body = (
    <Text multiline {...look}>
      {render(lines.slice(0, folded ? foldAfter : undefined).join('\n'))}
    </Text>
  );
  if (!folded) return body;

  return (
    <View>
      {body}
      <Button
        small
        variant="text"
        label={t('common.showAll')}
        onPress={() => setUnfolded(true)}
        style={styles.unfold}
      />
    </View>
  );
}

const styles = StyleSheet.create({ unfold: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
