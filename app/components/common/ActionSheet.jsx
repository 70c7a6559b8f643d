import { View } from 'react-native';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu of `actions`, each `{ label, onPress, icon?, danger?, … }`. Falsy entries are skipped. */
export default function ActionSheet({ actions, children, ...sheet }) {
  return (
    <Sheet {...sheet}>
      {children}
      <View>
        {actions.filter(Boolean).map(({ label, onPress, ...row }) => (
          <ListRow
            key={label}
            title={label}
            right={null}
            {...row}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
