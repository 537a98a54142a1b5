import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import ConfirmSheet from '../../../components/ConfirmSheet';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import OutcomeDetails from '../../../containers/OutcomeDetails';
import PhotoGrid from '../../../containers/PhotoGrid';
import { getErrorMessage } from '../../../domain/errorMessages';
import { isSiteWrite } from '../../../domain/sites';
import { removeRejection } from '../../../store/rejections';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import { formatRecentTime } from '../../../utils/formatTime';
import SiteRejectionActions from './SiteRejectionActions';

const RejectedOutcome = ({ outcome, onRemove }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const photoText =
    outcome.photoIds.length > 0
      ? ` and ${formatCount(outcome.photoIds.length, 'photo')}`
      : '';

  return (
    <>
      <Text>{`Your notes${photoText} stay here until you remove them.`}</Text>
      {isExpanded && <OutcomeDetails outcome={outcome} />}
      <ButtonRow
        isEvenlySplit
        secondary={{
          label: isExpanded ? 'Hide notes' : 'View notes',
          onPress: () => setIsExpanded(!isExpanded),
        }}
        primary={{ label: 'Remove', variant: 'secondary', onPress: onRemove }}
      />
    </>
  );
};

const RejectionCard = ({ rejection }) => {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, detail } = getErrorMessage(rejection.code);
  const { outcome, photoIds } = rejection;
  const hasPhotos = photoIds.length > 0;

  const handleRemove = () => dispatch(removeRejection(rejection));
  const confirmRemoval = () => setIsConfirming(true);

  return (
    <Card padding="rows">
      <ListRow
        leading={<IconTile icon="cancel" tone="danger" />}
        title={title}
        subtitle={joinDetails(
          rejection.subjectName,
          formatRecentTime(rejection.createdAt),
        )}
      />
      <View style={styles.body}>
        {detail && <Text>{detail}</Text>}
        {outcome && (
          <RejectedOutcome outcome={outcome} onRemove={confirmRemoval} />
        )}
        {!outcome && hasPhotos && <PhotoGrid photoIds={photoIds} />}
        {isSiteWrite(rejection) && (
          <SiteRejectionActions
            siteId={rejection.subjectId}
            onDismiss={handleRemove}
          />
        )}
        {!outcome && !isSiteWrite(rejection) && (
          <Button
            variant="secondary"
            label={hasPhotos ? 'Remove' : 'Dismiss'}
            onPress={hasPhotos ? confirmRemoval : handleRemove}
          />
        )}
      </View>
      {isConfirming && (
        <ConfirmSheet
          title="Remove this for good?"
          detail="It was never sent, so this phone has the only copy."
          cancelLabel="Keep"
          confirmLabel="Remove for good"
          onConfirm={handleRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingBottom: spacing.card },
});

export default RejectionCard;
