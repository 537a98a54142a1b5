import { StyleSheet } from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { sizes } from '../../../theme';

const AuthLink = ({ question, label, onPress }) => (
  <Touchable onPress={onPress} style={styles.link}>
    <Text style={styles.text}>
      {`${question} `}
      <Text variant="bodyStrong" color="primary">
        {label}
      </Text>
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  text: { textAlign: 'center' },
});

export default AuthLink;
