import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../../../components/Card';
import { buildPanelColumns } from '../../../../domain/slots';
import { MAX_CHROME_FONT_SCALE, spacing } from '../../../../theme';
import PanelPosition from './PanelPosition';

const ROW_HEIGHT = 54;

/** The panel as it is on the wall: odd slots on the left, even slots on the right. */
const PanelDiagram = ({ slots, onSelect }) => {
  const { fontScale } = useWindowDimensions();
  const rowScale = Math.min(Math.max(fontScale, 1), MAX_CHROME_FONT_SCALE);

  return (
    <Card padding="none" style={styles.card}>
      {buildPanelColumns(slots).map(positions => (
        <View key={positions[0].slotNumber} style={styles.column}>
          {positions.map(position => (
            <PanelPosition
              key={position.slotNumber}
              {...position}
              rowHeight={Math.round(ROW_HEIGHT * rowScale)}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 6, paddingVertical: spacing.sm },
  column: { flex: 1 },
});

export default memo(PanelDiagram);
