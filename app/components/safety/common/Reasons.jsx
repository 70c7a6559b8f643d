import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { REPORT_REASONS } from '../../../../rules/limits.js';
import Text from '../../common/Text';
import Choice from './Choice';

/** The reasons for a report or a ruling, under `label`. */
export default function Reasons({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="subheading">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {REPORT_REASONS.map((reason) => (
          <Choice
            key={reason}
            chosen={reason === value}
            onPress={() => onChange(reason)}
            style={styles.cell}>
            <Text variant="small" style={styles.label}>
              {t(`safety.reasons.${reason}`)}
            </Text>
          </Choice>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Two to a line, until large text needs a line for each.
  cell: { minWidth: '50%', maxWidth: '100%' },
  label: { flexShrink: 1, minWidth: 0 },
});
