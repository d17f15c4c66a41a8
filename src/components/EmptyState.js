import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

/** Says why there is nothing here, and what to do next. */
export const EmptyState = ({ picture, icon, title, message, actions = [], children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
    {picture ?? <Icon name={icon} size={48} color="outline" />}
    <Text variant="display" level={2} style={styles.words}>
      {title}
    </Text>
    <Text color="muted" style={styles.words}>
      {message}
    </Text>
    <Row wrap style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    </Row>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
  words: { textAlign: 'center', maxWidth: 420 },
  actions: { justifyContent: 'center', marginTop: 12 },
});
