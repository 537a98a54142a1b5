import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import Thumbnail from '../../../containers/Thumbnail';
import { selectUploadProgress } from '../../../store/photos';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/formatText';
import { formatRecentTime } from '../../../utils/formatTime';

const UploadRow = ({ upload }) => {
  const progress = useSelector(state => selectUploadProgress(state, upload.id));
  const isUploading = progress !== null;

  return (
    <View accessible>
      <ListRow
        leading={<Thumbnail photoId={upload.id} style={styles.thumbnail} />}
        title="Photo"
        subtitle={joinDetails(
          upload.subjectName,
          formatRecentTime(upload.takenAt),
        )}
        trailing={
          isUploading ? (
            <Badge
              tone="primary"
              label={`Sending ${Math.round(progress * 100)}%`}
            />
          ) : (
            <Badge tone="warning" label="Waiting" />
          )
        }
      />
      {isUploading && (
        <View style={styles.progress}>
          <ProgressBar progress={progress} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 44 },
  progress: { paddingBottom: spacing.md },
});

export default UploadRow;
