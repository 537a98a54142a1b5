import { View } from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { makeStyles, MAX_CHROME_FONT_SCALE, radii, spacing } from '../theme';

const ICONS_BY_ROUTE = {
  Queue: 'inbox-arrow-down',
  Pulse: 'pulse',
  Earnings: 'wallet',
  Installs: 'home-lightning-bolt',
  Network: 'account-group',
};

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={ICONS_BY_ROUTE[name]} size={24} color={color} />
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    paddingHorizontal: 18,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
}));

export default TabBar;
