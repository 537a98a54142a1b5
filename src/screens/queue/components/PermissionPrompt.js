import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import {
  refreshPosition,
  requestPermission,
  selectPermission,
} from '../../../store/device';
import { selectIsTechnician } from '../../../store/session';
import {
  markPromptAnswered,
  selectIsPromptAnswered,
} from '../../../store/settings';
import { spacing } from '../../../theme';

const PROMPTS = [
  {
    permissionName: 'notifications',
    isForTechnicians: true,
    icon: 'bell-ring-outline',
    title: "Don't miss an offer",
    reason:
      'Offers expire after 15 minutes. Get an alert as soon as one comes in.',
    label: 'Turn on alerts',
  },
  {
    permissionName: 'location',
    icon: 'map-marker-distance',
    title: 'See how far each job is',
    reason:
      'Distances are worked out on this phone. Nobody tracks where you are.',
    label: 'Show distances',
  },
];

const selectNextPrompt = state =>
  PROMPTS.find(
    ({ permissionName, isForTechnicians }) =>
      (!isForTechnicians || selectIsTechnician(state)) &&
      selectPermission(state, permissionName) === 'denied' &&
      !selectIsPromptAnswered(state, permissionName),
  );

/** Gives the reason for a permission before the system asks for it, one permission at a time. */
const PermissionPrompt = () => {
  const dispatch = useDispatch();
  const prompt = useSelector(selectNextPrompt);
  if (!prompt) {
    return null;
  }

  const dismissPrompt = () =>
    dispatch(markPromptAnswered(prompt.permissionName));

  const handleAllow = async () => {
    await dispatch(requestPermission(prompt.permissionName));
    dispatch(refreshPosition());
    await dismissPrompt();
  };

  return (
    <Card padding="rows">
      <ListRow
        leading={<IconTile icon={prompt.icon} />}
        title={prompt.title}
        subtitle={prompt.reason}
      />
      <View style={styles.buttons}>
        <ButtonRow
          secondary={{ label: 'Not now', onPress: dismissPrompt }}
          primary={{ label: prompt.label, onPress: handleAllow }}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  buttons: { paddingBottom: spacing.card },
});

export default PermissionPrompt;
