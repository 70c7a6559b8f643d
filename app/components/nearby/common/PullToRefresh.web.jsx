import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import LoadingState from '../../common/LoadingState';

const PULL_PX = 80;

const fingerOf = ({ nativeEvent }) => nativeEvent.changedTouches[0].pageY;

/** react-native-web's RefreshControl does nothing. The list wraps itself in this, as its child. */
export default function PullToRefresh({ refreshing, onRefresh, style, children }) {
  const startY = useRef(null);

  function begin(event) {
    startY.current = event.currentTarget.lastChild.scrollTop <= 0 ? fingerOf(event) : null;
  }
  function end(event) {
    if (startY.current !== null && fingerOf(event) - startY.current > PULL_PX) onRefresh();
  }

  return (
    <View style={style} onTouchStart={begin} onTouchEnd={end}>
      {refreshing && <LoadingState style={styles.spinner} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 0, padding: spacing.sm } });
