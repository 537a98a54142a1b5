import { useState } from 'react';
import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Sheet from '../../../components/Sheet';
import OutcomeDetails from '../../../containers/OutcomeDetails';
import { OUTCOME_CATEGORY_LABELS } from '../../../domain/labels';
import { joinDetails } from '../../../utils/formatText';
import { formatDate } from '../../../utils/formatTime';

const EarlierWork = ({ outcomes }) => {
  const [openOutcome, setOpenOutcome] = useState(null);
  const closeSheet = () => setOpenOutcome(null);

  return (
    <Section title="Earlier work on this circuit">
      <RowGroup>
        {outcomes.map(outcome => (
          <ListRow
            key={outcome.id}
            hasChevron
            leading={
              <IconTile
                icon="wrench"
                tone={outcome.fixed ? 'success' : 'warning'}
              />
            }
            title={outcome.workDone || outcome.finding}
            titleLineCount={1}
            subtitle={joinDetails(
              formatDate(outcome.submittedAt),
              OUTCOME_CATEGORY_LABELS[outcome.category],
              outcome.fixed ? 'Fixed' : 'Not fixed',
            )}
            onPress={() => setOpenOutcome(outcome)}
          />
        ))}
      </RowGroup>
      {openOutcome && (
        <Sheet
          title="Earlier work"
          detail={formatDate(openOutcome.submittedAt)}
          onClose={closeSheet}
        >
          <OutcomeDetails outcome={openOutcome} />
          <Button variant="secondary" label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </Section>
  );
};

export default EarlierWork;
