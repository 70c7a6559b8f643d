import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerConfig } from '../../stores/serverConfig';
import { spacing } from '../../theme';
import Card from '../common/Card';
import FormScreen from '../common/FormScreen';
import ListRow from '../common/ListRow';
import ScreenHeader from '../common/ScreenHeader';
import Text from '../common/Text';

const SECTION_ICONS = {
  conduct: 'hand-heart-outline',
  sanctions: 'gavel',
  location: 'map-marker-off-outline',
  data: 'shield-account-outline',
  deletion: 'delete-outline',
  credits: 'database-outline',
};

function Section({ icon, title, paragraphs }) {
  return (
    // Focusable, so that a keyboard can scroll through the page.
    <Card role="group" aria-label={title} tabIndex={0} style={styles.section}>
      <ListRow icon={icon} title={title} style={styles.title} />
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable variant="small" color="textSoft">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export default function PolicyScreen() {
  const { t } = useTranslation();
  const contact = useServerConfig((config) => config.operatorContact);

  return (
    <FormScreen header={<ScreenHeader title={t('auth.policy.title')} />} contentStyle={styles.page}>
      {Object.entries(SECTION_ICONS).map(([name, icon]) => (
        <Section key={name} icon={icon} {...t(`auth.policy.${name}`, { returnObjects: true })} />
      ))}
      <Section
        icon="email-outline"
        title={t('auth.policy.contact')}
        paragraphs={[contact ?? t('auth.policy.noContact')]}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  section: { gap: spacing.sm },
  title: { minHeight: 0, paddingVertical: 0 },
});
