import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/formatText';
import { formatDate, formatTime } from '../../../utils/formatTime';
import { groupChanges } from '../formatRevisions';

const FieldChange = ({ label, value, previousValue }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}${previousValue ? `, was ${previousValue}` : ''}`}
    style={styles.field}
  >
    <Text variant="captionStrong" color="textMuted" style={styles.label}>
      {label}
    </Text>
    <View style={styles.values}>
      {previousValue && (
        <Text color="textMuted" style={styles.previousValue}>
          {previousValue}
        </Text>
      )}
      <Text>{value}</Text>
    </View>
  </View>
);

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
    {groupChanges(revision.changes).map(({ id, title, detail, fields }) => (
      <View key={id} style={styles.group}>
        <Text variant="bodyStrong">{title}</Text>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
        {fields.map(field => (
          <FieldChange key={field.label} {...field} />
        ))}
      </View>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.md },
  field: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  label: { width: '28%', paddingTop: 2 },
  values: { flex: 1, gap: 2 },
  previousValue: { textDecorationLine: 'line-through' },
});

export default RevisionCard;
