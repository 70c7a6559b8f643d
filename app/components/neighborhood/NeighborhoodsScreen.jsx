import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_NEIGHBORHOODS } from '../../../rules/limits.js';
import { dongName } from '../../stores/nearby/nearbyLabels';
import { useRemoveNeighborhood } from '../../stores/nearby/neighborhoods';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import EmptyState from '../common/EmptyState';
import OfflineBanner from '../common/OfflineBanner';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Text from '../common/Text';
import NeighborhoodCard from './common/NeighborhoodCard';

export default function NeighborhoodsScreen({ navigation }) {
  const { t } = useTranslation();
  const { neighborhoods } = useMe();
  const remove = useRemoveNeighborhood();
  const [removing, setRemoving] = useState(null);
  const isFull = neighborhoods.length >= MAX_NEIGHBORHOODS;

  const footer = (
    <Button
      variant={isFull ? 'secondary' : 'primary'}
      label={t(isFull ? 'nearby.neighborhoods.replace' : 'nearby.neighborhoods.add')}
      onPress={() => navigation.navigate('VerifyNeighborhood')}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('nearby.neighborhoods.title')} />} footer={footer}>
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        {neighborhoods.length === 0 ? (
          <EmptyState
            icon="home-map-marker"
            title={t('nearby.neighborhoods.empty')}
            message={t('nearby.neighborhoods.intro')}
          />
        ) : (
          <Text variant="small" color="muted">
            {t('nearby.neighborhoods.intro')}
          </Text>
        )}
        {neighborhoods.map((neighborhood) => (
          <NeighborhoodCard
            key={neighborhood.code}
            neighborhood={neighborhood}
            name={dongName(neighborhood, neighborhoods)}
            onRenew={() => navigation.navigate('VerifyNeighborhood', { renew: neighborhood.code })}
            onRemove={() => setRemoving(neighborhood)}
          />
        ))}
      </ScrollView>
      <ConfirmDialog
        danger
        visible={removing !== null}
        title={t('nearby.neighborhoods.removeTitle', {
          name: removing && dongName(removing, neighborhoods),
        })}
        message={t('nearby.neighborhoods.removeHint')}
        confirmLabel={t('nearby.neighborhoods.remove')}
        loading={remove.isPending}
        onConfirm={() => remove.mutate(removing.code, { onSettled: () => setRemoving(null) })}
        onClose={() => setRemoving(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.xs },
});
