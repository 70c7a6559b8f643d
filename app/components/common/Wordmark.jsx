import Text from './Text';

export default function Wordmark({ style }) {
  return (
    <Text role="heading" variant="wordmark" color="primary" allowFontScaling={false} style={style}>
      {/* The space keeps Android from clipping the last letter's tail. */}
      {'Beongae '}
    </Text>
  );
}
