import { StyleSheet, View } from 'react-native';
import Badge from '../components/Badge';
import LabelledText from '../components/LabelledText';
import { OUTCOME_CATEGORY_LABELS } from '../domain/labels';
import { spacing } from '../theme';
import PhotoGrid from './PhotoGrid';

const Paragraph = ({ label, text }) =>
  text !== '' && <LabelledText label={label} text={text} />;

/** A read-only outcome: submitted, earlier on the circuit, or an unfinished draft. */
const OutcomeDetails = ({
  outcome: {
    category,
    finding,
    workDone,
    parts,
    fixed,
    followUp,
    photoIds = [],
  },
}) => (
  <View style={styles.container}>
    <View style={styles.badges}>
      {category && (
        <Badge tone="primary" label={OUTCOME_CATEGORY_LABELS[category]} />
      )}
      {fixed === true && <Badge tone="success" icon="check" label="Fixed" />}
      {fixed === false && (
        <Badge tone="danger" icon="close" label="Not fixed" />
      )}
      {followUp && <Badge tone="warning" label="Follow-up needed" />}
    </View>
    <Paragraph label="Finding" text={finding} />
    <Paragraph label="Work done" text={workDone} />
    <Paragraph
      label="Parts"
      text={parts.map(part => `${part.qty} × ${part.name}`).join('\n')}
    />
    {photoIds.length > 0 && <PhotoGrid photoIds={photoIds} />}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default OutcomeDetails;
