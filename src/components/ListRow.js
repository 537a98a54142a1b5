import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ListRow = ({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  leading,
  trailing,
  hasChevron,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...props}>
      {leading}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} color={titleColor} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

export default ListRow;
