import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openRoute } from '../../../stores/navigation';
import { UPDATES_ROUTE } from '../../../stores/notifications/notices';
import { pressedStyle, spacing } from '../../../theme';
import Badge from '../../common/Badge';
import Card from '../../common/Card';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import NoticeIcon from './NoticeIcon';

/** A notice in Updates. It opens its screen, if it has one, and `children` are buttons below it. */
export default function UpdateCard({ notice, stamp, isNew, children }) {
  const { t } = useTranslation();
  const { icon, tone, title, text, route } = notice;

  const body = (
    <View style={styles.body}>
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
            <Text variant="tiny" color="muted">
              {stamp}
            </Text>
          </View>
        )}
      </View>
    </View>
  );

  return (
    <Card style={styles.card}>
      {route === UPDATES_ROUTE ? (
        body
      ) : (
        <Tappable
          role="button"
          onPress={() => openRoute(route)}
          style={({ pressed }) => [styles.toEdges, pressed && pressedStyle]}>
          {body}
        </Tappable>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  toEdges: { margin: -spacing.lg, padding: spacing.lg },
  body: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
