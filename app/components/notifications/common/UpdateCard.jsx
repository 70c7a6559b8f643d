import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openRoute } from '../../../stores/navigation';
import { UPDATES_ROUTE } from '../../../stores/notifications/notices';
import { spacing } from '../../../theme';
import Badge from '../../common/Badge';
import Card from '../../common/Card';
import Text from '../../common/Text';
import NoticeIcon from './NoticeIcon';

/** A notice in Updates. One that leads to no other screen may hold an `action` instead. */
export default function UpdateCard({ notice, stamp, isNew, action }) {
  const { t } = useTranslation();
  const { icon, tone, title, text, route } = notice;

  return (
    <Card
      onPress={route === UPDATES_ROUTE ? undefined : () => openRoute(route)}
      style={styles.card}>
      <NoticeIcon icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="textSoft">
          {text}
        </Text>
        {stamp && (
          <View style={styles.foot}>
            {isNew && <Badge tone="primary" label={t('news.unread')} />}
            <Text variant="tiny" color="muted" style={styles.stamp}>
              {stamp}
            </Text>
            {action}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  stamp: { flexGrow: 1 },
});
