import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/formatText';
import { formatDate, formatTime } from '../../../utils/formatTime';
import { groupChanges } from '../formatRevisions';

const RevisionCard = ({ revision }) => (
  <RowGroup>
    <ListRow
      accessible
      leading={<IconTile icon="history" />}
      title={`Revision ${revision.revisionNumber}`}
      subtitle={joinDetails(
        revision.createdByName,
        `${formatDate(revision.createdAt)}, ${formatTime(revision.createdAt)}`,
      )}
    />
    {groupChanges(revision.changes).map(({ id, title, detail, lines }) => (
      <View key={id} accessible style={styles.group}>
        <Text variant="bodyStrong">{title}</Text>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
        {lines.map(line => (
          <Text key={line} style={styles.line}>
            {line}
          </Text>
        ))}
      </View>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.md },
  line: { marginTop: spacing.xs },
});

export default RevisionCard;
