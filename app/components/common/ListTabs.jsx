import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Segmented from './Segmented';

/** Switches a list between `tabs`, each worded by the string `<wording>.<tab>.tab`. */
export default function ListTabs({ tabs, wording, ...segmented }) {
  const { t } = useTranslation();
  const options = tabs.map((value) => ({ value, label: t(`${wording}.${value}.tab`) }));
  return <Segmented options={options} style={styles.tabs} {...segmented} />;
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.page, marginBottom: spacing.xs },
});
