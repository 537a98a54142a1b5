import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { MAX_CHROME_FONT_SCALE } from '../../../../theme';

/** Ends a circuit's row: a check mark, or the `action` that would complete it. */
const CompletionMark = ({ isComplete, action }) =>
  isComplete ? (
    <Icon name="check-circle" size={24} color="success" />
  ) : (
    <Text
      variant="bodyStrong"
      color="primary"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      {action}
    </Text>
  );

export default CompletionMark;
