import { memo } from 'react';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { isCircuit } from '../../../domain/circuits';

/** Renders `<Row slot onSelect>` for each circuit, under its panel's name when there are several. */
const CircuitList = ({ panels, Row, onSelect }) =>
  panels
    .filter(panel => panel.slots.some(isCircuit))
    .map(panel => {
      const rows = (
        <RowGroup key={panel.id}>
          {panel.slots.filter(isCircuit).map(slot => (
            <Row key={slot.id} slot={slot} onSelect={onSelect} />
          ))}
        </RowGroup>
      );
      return panels.length > 1 ? (
        <Section key={panel.id} title={panel.name}>
          {rows}
        </Section>
      ) : (
        rows
      );
    });

export default memo(CircuitList);
