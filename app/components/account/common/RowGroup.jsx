import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import Card from '../../common/Card';

/** A card that holds ListRows. */
export default function RowGroup({ children }) {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({ group: { paddingVertical: spacing.xs } });
