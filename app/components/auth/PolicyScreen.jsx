import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePolicy } from '../../stores/session/publicPages';
import { spacing } from '../../theme';
import Card from '../common/Card';
import ErrorState from '../common/ErrorState';
import FormScreen from '../common/FormScreen';
import LoadingState from '../common/LoadingState';
import ScreenHeader from '../common/ScreenHeader';
import Text from '../common/Text';

function Section({ title, paragraphs }) {
  return (
    // Focusable, so that a keyboard can scroll through the page.
    <Card role="group" aria-label={title} tabIndex={0} style={styles.section}>
      {title ? <Text variant="subheading">{title}</Text> : null}
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable variant="small" color="textSoft">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export default function PolicyScreen() {
  const { t } = useTranslation();
  const { data, error, refetch } = usePolicy();
  const placeholder = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;

  return (
    <FormScreen header={<ScreenHeader title={t('auth.policy.title')} />} contentStyle={styles.page}>
      {data?.sections.map((section, index) => <Section key={index} {...section} />) ?? placeholder}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  section: { gap: spacing.sm },
});
