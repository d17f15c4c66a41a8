import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Row, Stack } from '../../components/Stack.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { card, TARGET } from '../../components/theme.js';

const LOOKS = {
  incomplete: { name: 'progress-question', color: 'muted' },
  fail: { name: 'alert-circle', color: 'fail' },
  warning: { name: 'alert-outline', color: 'unconnected' },
};

/** Each problem that has a place on the canvas leads there, through `onShow(target)`. */
export const ProblemList = ({ problems, onShow }) => (
  <Stack gap={4}>
    {problems.map(({ severity, message, target }) => {
      const line = (
        <Row gap={12}>
          <Icon {...LOOKS[severity]} />
          <Text style={styles.message}>{message}</Text>
          {target && <Icon name="chevron-right" color="action" />}
        </Row>
      );
      return target ? (
        <Tappable key={message} onPress={() => onShow(target)} style={styles.problem}>
          {line}
        </Tappable>
      ) : (
        <View key={message} style={styles.problem}>
          {line}
        </View>
      );
    })}
  </Stack>
);

const styles = StyleSheet.create({
  problem: { minHeight: TARGET, justifyContent: 'center', padding: 12, ...card },
  message: { flex: 1 },
});
